import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { IdSchema } from '../../../core/schemas/basics.schema';
import {
  FollowChangeSchema,
  JoinSchema,
  ShareChangeSchema,
} from '../../../core/schemas/share.schema';
import type { Backing } from '../backing';
import { Feed } from '../live/feed';

import {
  endFollow,
  followerSide,
  joinByCode,
  notShared,
  ownFollow,
  setNotify,
} from './follows';
import { changeShare, renewCode, shareOf } from './shares';
import { followerNews, readShowing } from './views';

const ParamsSchema = v.object({ id: IdSchema });

function followIdOf(request: FastifyRequest): string {
  return v.parse(ParamsSchema, request.params).id;
}

export async function sharingRoutes(
  app: FastifyInstance,
  backing: Backing,
): Promise<void> {
  const { shareStore } = backing;
  const feed = new Feed(app, backing, followerNews(backing));
  app.addHook('onRequest', backing.guard);

  async function followedOwner(request: FastifyRequest): Promise<string> {
    const { userId } = request.session;
    const follow = await ownFollow(shareStore, userId, followIdOf(request));
    if (!follow.active) throw notShared();
    return follow.ownerId;
  }

  app.get('/share', ({ session }) => shareOf(shareStore, session.userId));

  app.post('/share', ({ session, body }) =>
    changeShare(backing, session.userId, v.parse(ShareChangeSchema, body)),
  );

  app.post('/share/renew', ({ session }) => renewCode(backing, session.userId));

  app.post('/follow', async request => {
    const join = v.parse(JoinSchema, request.body);
    await backing.countCodeTry(request);
    return joinByCode(backing, request.session.userId, join);
  });

  app.get('/follow/:id', async request => {
    const showing = await readShowing(backing, await followedOwner(request));
    if (!showing?.followerIds.has(request.session.userId)) throw notShared();
    return showing.view;
  });

  app.get(
    '/follow/:id/stream',
    { exposeHeadRoute: false },
    async (request, reply) => feed.open(reply, await followedOwner(request)),
  );

  app.get('/follows', async ({ session }) => {
    const follows = await shareStore.findFollows('followerId', session.userId);
    return follows.map(followerSide);
  });

  app.put('/follows/:id', request => {
    const { userId } = request.session;
    const { notify } = v.parse(FollowChangeSchema, request.body);
    return setNotify(backing, userId, followIdOf(request), notify);
  });

  app.delete('/follows/:id', async (request, reply) => {
    await endFollow(backing, request.session.userId, followIdOf(request));
    return reply.code(204).send();
  });
}
