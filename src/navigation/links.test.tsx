import { invitationLink } from '../helpers/invitation.helper';

import { linksFor } from './links';

const opened = (path: string, signedIn: boolean) =>
  linksFor('https://denk.example', signedIn).getStateFromPath!(path)?.routes;

// A denk:// link arrives without its scheme, and so without a first slash.
test.each([
  ['today', { name: 'Today' }],
  ['app/settings/account', { name: 'Account' }],
  ['followed/abc', { name: 'Followed', params: { followId: 'abc' } }],
  ['code#ACDE2345', { name: 'Code', params: { code: 'ACDE2345' } }],
  ['/app/register', { name: 'Today' }],
  ['/app/nowhere', { name: 'Today' }],
  ['', { name: 'Today' }],
])('signed in, "%s" opens %j', (path, route) => {
  expect(opened(path, true)).toEqual([route]);
});

test.each([
  ['/app/today', { name: 'Welcome' }],
  ['/app/tables', { name: 'Tables' }],
  ['share', { name: 'SignIn', params: { next: 'share' } }],
  [
    invitationLink('', 'ACDE2345'),
    { name: 'Code', params: { code: 'ACDE2345' } },
  ],
])('signed out, "%s" opens %j', (path, route) => {
  expect(opened(path, false)).toEqual([route]);
});

test('a code never moves to a part of the address that a server is sent', () => {
  const { getPathFromState, config } = linksFor('https://denk.example', true);
  const routes = [{ name: 'Code', params: { code: 'ACDE2345' } }];
  expect(getPathFromState!({ routes }, config)).toBe('/app/code');
});
