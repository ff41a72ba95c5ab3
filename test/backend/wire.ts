import { EventEmitter, once } from 'node:events';

import { fetchStream } from '../../src/platform/web/fetchStream';
import type { Served, TestAccount } from '../account';

type Caller = { accessToken: string } | null;

export function bearer(caller: Caller): Record<string, string> {
  return caller ? { authorization: `Bearer ${caller.accessToken}` } : {};
}

/** One request, with nothing of the app in between: `call(server, account, 'PUT /list', edit)`. */
export async function call(
  server: Served,
  caller: Caller,
  route: string,
  body?: unknown,
) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.address + path, {
    method,
    headers: {
      ...bearer(caller),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
}

/** An open stream, and all that it has brought. */
export function listen(server: Served, caller: Caller, path: string) {
  const arrivals = new EventEmitter();
  const updates: string[] = [];
  let taken = 0;
  const close = fetchStream(server.address + path, bearer(caller), {
    onEvent: (name, data) => {
      if (name === 'update') updates.push(data);
      arrivals.emit(name, Number(data));
    },
    onEnd: status => arrivals.emit('end', status),
  });

  return {
    updates,
    close,
    /** The status that refused or ended it; null if it merely dropped. */
    ended: once(arrivals, 'end').then(([status]): number | null => status),
    pinged: once(arrivals, 'ping'),
    next: async () => {
      if (taken === updates.length) await once(arrivals, 'update');
      return JSON.parse(updates[taken++]!);
    },
  };
}

/** Starts the owner's sharing, and returns the code. */
export async function startSharing(owner: TestAccount): Promise<string> {
  const change = { active: true, ownerName: 'Owner' };
  return (await owner.backend.share.change(change)).code!;
}

export async function follow(owner: TestAccount, follower: TestAccount) {
  const code = await startSharing(owner);
  const { id } = await follower.backend.follow.join({ code, name: 'Cook' });
  return { id, code, stream: `/follow/${id}/stream` };
}
