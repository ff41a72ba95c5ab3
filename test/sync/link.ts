import type { Copy, Update } from '../../core/schemas/copy.schema';
import type { Edit, EditReply } from '../../core/schemas/edit.schema';
import { RequestError } from '../../src/services/requestError';
import type { Backend } from '../../src/types/backend.type';
import type { StreamListener } from '../../src/types/stream.type';
import type { Ledger } from '../ledger';

export const LINK_STATES = [
  'online',
  'offline',
  'losesReplies',
  'holdsReplies',
  'noStream',
] as const;
export type LinkState = (typeof LINK_STATES)[number];

function changesSince(
  { profile, lists, versions, days }: Copy,
  since: number,
): Copy {
  const isNew = ({ revision }: { revision: number }) => revision > since;
  return {
    profile: isNew(profile!) ? profile : null,
    lists: lists.filter(isNew),
    versions: versions.filter(isNew),
    days: days.filter(isNew),
  };
}

/** One device's way to the account, with the faults of a real network. */
export class Link {
  state: LinkState = 'online';
  private stream: { since: number; listener: StreamListener<Update> } | null =
    null;
  private held: (() => void)[] = [];

  constructor(
    private readonly ledger: Ledger,
    private readonly receive: (edits: Edit[]) => EditReply,
  ) {}

  set(state: LinkState): void {
    this.state = state;
    this.held.splice(0).forEach(release => release());
    this.push();
  }

  push(): void {
    const { stream } = this;
    if (!stream) return;
    if (this.state === 'offline' || this.state === 'noStream')
      return stream.listener.onEnd(null);
    const update = this.update(stream.since);
    stream.since = update.revision;
    stream.listener.onData(update);
  }

  backend(): Backend {
    const sync: Backend['sync'] = {
      fetch: async since => {
        this.failIf('offline');
        return this.update(since);
      },
      send: async edits => {
        this.failIf('offline');
        const reply = this.receive(edits);
        this.failIf('losesReplies');
        if (this.state === 'holdsReplies')
          await new Promise<void>(release => this.held.push(release));
        return reply;
      },
      watch: (since, listener) => {
        const stream = { since, listener };
        this.stream = stream;
        Promise.resolve().then(() => this.push());
        return () => {
          if (this.stream === stream) this.stream = null;
        };
      },
    };
    return { sync, actFor: () => undefined } as unknown as Backend;
  }

  private update(since: number): Update {
    const { copy, revision, now } = this.ledger;
    return {
      changes: changesSince(copy, since),
      whole: since === 0,
      revision,
      now,
    };
  }

  private failIf(state: LinkState): void {
    if (this.state === state) throw new RequestError(null, 'unreachable');
  }
}
