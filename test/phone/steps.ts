import type { DietList } from '../../core/schemas/list.schema';
import { newAccount, type TestAccount } from '../account';
import { startTestServer, type TestServer } from '../server';

import { openApp, ui } from './app';
import { handset } from './handset';

export let server: TestServer;

/** Points the phone at a real server for the tests of a file. */
export function useServer() {
  beforeAll(async () => {
    server = await startTestServer();
    handset.address = server.address;
  });
  afterAll(() => server.close());
}

export function find(role: string, name: string | RegExp) {
  return ui.screen.findByRole(role, { name });
}

export async function press(role: string, name: string | RegExp) {
  ui.fireEvent.press(await find(role, name));
}

export async function type(label: string, text: string) {
  ui.fireEvent.changeText(await ui.screen.findByLabelText(label), text);
}

export function openLink(url: string) {
  const { Linking } = require('react-native');
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  onLink({ url });
}

export async function signIn({ email, password }: TestAccount) {
  openApp();
  await press('button', 'Sign in');
  await type('E-mail', email);
  await type('Password', password);
  await press('button', 'Sign in');
}

/** Signs in to a new account, and waits for its list on Today. */
export async function startWith(list: DietList) {
  const account = await newAccount(server, list);
  await signIn(account);
  await ui.screen.findAllByRole('checkbox');
  return account;
}
