import type { FastifyInstance, HTTPMethods } from 'fastify';
import * as v from 'valibot';

import { activeList, findDay, restorableLists } from '../../../core/rules/copy';
import { DateSchema, InstantSchema } from '../../../core/schemas/basics.schema';
import {
  ChangeListSchema,
  ChangeProfileSchema,
  type Edit,
  EditBatchSchema,
  PickSchema,
  RestoreListSchema,
  SaveListSchema,
  SwapSchema,
  TickSchema,
  UndoSwapSchema,
} from '../../../core/schemas/edit.schema';
import { signedOut } from '../accounts/guard';
import type { Backing } from '../backing';
import { Failure } from '../failures';
import { Feed } from '../live/feed';

import { createEditTaker } from './editTaker';
import { ownerNews, readChanges, updateOf } from './updates';

/** A path's parameters are named after the fields of the edit that they must agree with. */
const EDIT_ROUTES: [HTTPMethods, string, v.GenericSchema<unknown, Edit>][] = [
  ['PUT', '/list', v.variant('kind', [SaveListSchema, ChangeListSchema])],
  ['POST', '/list/restore', RestoreListSchema],
  ['PUT', '/intake/:date', v.variant('kind', [TickSchema, PickSchema])],
  ['POST', '/swaps', SwapSchema],
  ['POST', '/swaps/:swapId/undo', UndoSwapSchema],
  ['PUT', '/profile', ChangeProfileSchema],
];

const DayParamsSchema = v.object({ date: DateSchema });

const SinceSchema = v.object({
  since: v.pipe(
    v.optional(v.string(), '0'),
    v.digits(),
    v.transform(Number),
    InstantSchema,
  ),
});

function checkPath(
  params: Record<string, string>,
  edit: Record<string, unknown>,
): void {
  for (const [name, value] of Object.entries(params)) {
    if (edit[name] !== value)
      throw new Failure(400, 'invalid', `Path and body differ on ${name}.`);
  }
}

/** The account can be deleted between the guard and the read. */
function present<T>(read: T | null): T {
  if (read === null) throw signedOut();
  return read;
}

export async function syncRoutes(
  app: FastifyInstance,
  backing: Backing,
): Promise<void> {
  const { syncStore, now } = backing;
  const takeEdits = createEditTaker(backing);
  const feed = new Feed(app, backing, ownerNews(backing));
  app.addHook('onRequest', backing.guard);

  for (const [method, url, schema] of EDIT_ROUTES) {
    app.route<{ Params: Record<string, string> }>({
      method,
      url,
      handler: async ({ session, params, body }, reply) => {
        const edit = v.parse(schema, body, { abortEarly: true });
        checkPath(params, edit);
        const taken = present(await takeEdits(session.userId, [edit]));
        reply.code(taken.verdicts[0]?.refusal ? 409 : 200);
        return taken;
      },
    });
  }

  app.post('/edits', async ({ session, body }) => {
    const { edits } = v.parse(EditBatchSchema, body, { abortEarly: true });
    return present(await takeEdits(session.userId, edits));
  });

  app.get('/list', async ({ session }) => {
    const { copy } = present(
      await syncStore.read(session.userId, { kind: 'lists', dates: [] }),
    );
    return {
      active: activeList(copy) ?? null,
      archived: restorableLists(copy, now()),
    };
  });

  app.get('/intake/:date', async ({ session, params }) => {
    const { date } = v.parse(DayParamsSchema, params);
    const { copy } = present(
      await syncStore.read(session.userId, {
        kind: 'days',
        dates: [date],
        listIds: [],
      }),
    );
    return { day: findDay(copy, date) ?? null };
  });

  app.get('/sync', async ({ session, query }) => {
    const { since } = v.parse(SinceSchema, query);
    const changes = await readChanges(syncStore, session.userId, since);
    return updateOf(present(changes), now());
  });

  app.get('/stream', { exposeHeadRoute: false }, ({ session, query }, reply) =>
    feed.open(reply, session.userId, v.parse(SinceSchema, query).since),
  );
}
