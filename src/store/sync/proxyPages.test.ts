import Fastify from 'fastify';

import { clientOf, outcomeOf } from '../../../test/client';
import { openDevice, signedInDevice } from '../../../test/device';
import { LIST_A } from '../../../test/lists';
import { startTestServer, type TestServer } from '../../../test/server';
import { newFollower, newOwner } from '../../../test/sharing';
import { selectListening } from '../connection.slice';
import { selectQueue } from '../copy.slice';
import { chooseTheme } from '../edit.thunks';
import { selectFollowedLists } from '../follows.slice';
import { watchFollow } from '../follows.thunks';
import { removeFollower } from '../share.thunks';

let server: TestServer;
const stops: (() => unknown)[] = [];

beforeAll(async () => (server = await startTestServer()));
afterEach(() => Promise.all(stops.splice(0).map(stop => stop())));
afterAll(() => server.close());

test.each([200, 400, 401, 403, 409, 502])(
  "a proxy's page with status %i counts as being offline, and loses nothing",
  async status => {
    const owner = await newOwner(server, LIST_A);
    const { followId, ...follower } = await newFollower(server, owner.code);
    const before = await signedInDevice(server, follower);
    await before.until(state => selectFollowedLists(state)[0]?.view);
    before.close();
    const proxy = Fastify({ forceCloseConnections: true });
    proxy.all('*', (_, reply) =>
      reply.code(status).type('text/html').send('<h1>Blocked</h1>'),
    );
    const address = await proxy.listen({ host: '127.0.0.1', port: 0 });

    const { storage } = before;
    const device = await openDevice(clientOf({ address }), { storage });
    stops.push(device.close, () => proxy.close());
    device.dispatch(chooseTheme('dark'));
    const seen = await new Promise(resolve => {
      const watch = watchFollow(
        followId,
        live => live === 'connecting' || resolve(live),
      );
      stops.push(device.dispatch(watch));
    });
    expect(seen).toBe('unreachable');
    await device.until(state => state.connection.sending === 'failed');
    await device.until(state => selectListening(state) === 'unreachable');

    expect(await outcomeOf(device.dispatch(removeFollower('id')))).toMatch(
      /unreachable/,
    );
    expect(device.select(selectQueue)).toHaveLength(1);
    expect(device.select(selectFollowedLists)[0]?.view?.list?.id).toBe('A');
  },
);
