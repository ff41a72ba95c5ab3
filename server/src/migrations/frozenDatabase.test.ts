import { readFileSync } from 'node:fs';

import { queryOnce } from '../../../dev/database';
import { call } from '../../../test/backend/wire';
import { createTestDatabase } from '../../../test/database';
import held from '../../../test/fixtures/formats/database-v1.json';
import { istanbul } from '../../../test/lists';
import { startTestServer, type TestServer } from '../../../test/server';

const SAMPLE =
  require.resolve('../../../test/fixtures/formats/database-v1.sql');
const { owner, follower } = held;

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: TestServer;

beforeAll(async () => {
  database = await createTestDatabase();
  await queryOnce(database.url, readFileSync(SAMPLE, 'utf8'));
  server = await startTestServer({ databaseUrl: database.url });
  server.clock.set(istanbul('03-10 08:00'));
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

test("release 1.0's database migrates, and its owner signs in to all they had", async () => {
  const { email, password, refusedEdit } = owner;
  const { body: signIn } = await call(server, null, 'POST /auth/login', {
    email,
    password,
  });
  const ask = (route: string, body?: object) =>
    call(server, signIn, route, body);

  expect(signIn.user).toMatchObject(owner.user);
  expect((await ask('GET /sync')).body.changes).toMatchObject(owner.copy);
  expect((await ask('GET /share')).body).toMatchObject(owner.share);

  // There is room for this tick by now, so only its receipt can refuse it.
  const intake = `PUT /intake/${refusedEdit.date}`;
  expect((await ask(intake, refusedEdit)).status).toBe(409);
  expect((await ask(intake, { ...refusedEdit, id: 'new' })).status).toBe(200);
});

test('its follower is still signed in, and still sees the list', async () => {
  const { body: follows } = await call(server, follower, 'GET /follows');
  expect(follows).toMatchObject(follower.follows);

  const view = await call(server, follower, `GET /follow/${follows[0].id}`);
  expect(view.body).toMatchObject({ list: { id: 'A' }, today: '2027-03-10' });
});
