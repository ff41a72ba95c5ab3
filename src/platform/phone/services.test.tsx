import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import {
  isIos,
  SCRATCH,
  startProcess,
  useNewPhone,
} from '../../../test/phone/app';
import { handset } from '../../../test/phone/handset';
import { NATIVE_MODULES, pathOf } from '../../../test/phone/nativeModules';

import { phoneApple } from './apple';
import { eventStream } from './eventStream';
import { phoneFiles } from './files';

useNewPhone();

describe('files', () => {
  afterEach(() => jest.useRealTimers());

  test('a PDF is shared on A4 under its own name, then deleted', async () => {
    const { HtmlToPdf, RNShare } = NATIVE_MODULES;
    const shared: unknown[] = [];
    HtmlToPdf.convert.mockImplementation(async ({ html, width, height }) => {
      handset.files.set(`${SCRATCH}/PDF_1.pdf`, `${html} ${width}×${height}`);
      return { filePath: `${SCRATCH}/PDF_1.pdf` };
    });
    RNShare.open.mockImplementation(async ({ url, urls = [url] }) => {
      shared.push(pathOf(urls[0]), handset.files.get(pathOf(urls[0])));
      return { success: false };
    });
    jest.useFakeTimers();
    await phoneFiles.savePdf('Öğün listem', 'Öğle');
    jest.runAllTimers();
    expect(shared).toEqual([
      expect.stringMatching(/\/Öğün listem\.pdf$/),
      'Öğle 595×842',
    ]);
    expect(handset.files.size).toBe(0);
  });

  test('a picked file’s copy is deleted, and an original never', async () => {
    const { pick } = NATIVE_MODULES.RNDocumentPicker;
    for (const uri of [`file://${SCRATCH}/Inbox/a.json`, 'content://drive/a']) {
      handset.files.set(pathOf(uri), '{}');
      pick.mockResolvedValue([
        { uri, name: 'a.json', size: 2, type: 'application/json' },
      ]);
      expect(await (await phoneFiles.pickJson())?.text()).toBe('{}');
    }
    expect([...handset.files.keys()]).toEqual(['content://drive/a']);

    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await phoneFiles.pickJson()).toBeNull();
  });
});

describe('signing in with Apple', () => {
  const { RNAppleAuthModule: ios, RNAppleAuthModuleAndroid: android } =
    NATIVE_MODULES;
  const reply = isIos ? ios.performRequest : android.signIn;
  const tokens = isIos
    ? { identityToken: 'token', authorizationCode: 'code' }
    : { id_token: 'token', code: 'code' };
  const web = { authorizeUrl: '', clientId: 'app.denk.web', redirectUri: '/' };
  const signIn = () =>
    phoneApple.signIn(Promise.resolve({ nonce: 'raw', state: 'ours', web }));

  test('it passes the raw nonce, and takes only a reply with its own state', async () => {
    reply.mockResolvedValue({ ...tokens, state: 'ours' });
    expect(await signIn()).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
    });
    expect(isIos ? reply : android.configure).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'raw' }),
    );
    reply.mockResolvedValue({ ...tokens, state: 'another' });
    await expect(signIn()).rejects.toThrow('ours');
  });

  test('backing out is no error', async () => {
    reply.mockRejectedValue(
      isIos ? { code: '1001' } : new Error('E_SIGNIN_CANCELLED_ERROR'),
    );
    expect(await signIn()).toBeNull();
  });
});

describe('a stream', () => {
  async function listenTo(answer: RequestListener) {
    const server = createServer(answer);
    await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
    handset.address = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    startProcess();
    const events: string[] = [];
    const status = await new Promise(onEnd =>
      eventStream(
        `${handset.address}/stream`,
        {},
        { onEvent: name => events.push(name), onEnd },
      ),
    );
    server.close().closeAllConnections();
    return { events, status };
  }

  test('ends with the status that refused it', async () => {
    expect(
      await listenTo((_, reply) => reply.writeHead(403).end('{}')),
    ).toEqual({ events: [], status: 403 });
  });

  test('is ended at a ping once it has grown long', async () => {
    const round = `event: update\ndata: ${'x'.repeat(600_000)}\n\nevent: ping\ndata: 1\n\n`;
    expect(await listenTo((_, reply) => reply.write(round.repeat(2)))).toEqual({
      events: ['update', 'ping', 'update'],
      status: null,
    });
  });
});
