import { handset } from './handset';

type Query = {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data?: { string?: string };
};

const running = new Map<number, AbortController>();
let lastId = 0;

/** Addresses other than the test server's. They are noted, never fetched. */
export const foreignRequests: string[] = [];

async function send(id: number, { method, url, headers, data }: Query) {
  const controller = new AbortController();
  running.set(id, controller);
  try {
    if (!url.startsWith(`${handset.address}/`)) {
      foreignRequests.push(url);
      await Promise.reject(new Error('Not the test server'));
    }
    const { status, body } = await fetch(url, {
      method,
      headers,
      body: data?.string,
      signal: controller.signal,
    });
    handset.emit('didReceiveNetworkResponse', [id, status, {}, url]);
    await body?.pipeThrough(new TextDecoderStream()).pipeTo(
      new WritableStream({
        write: text =>
          handset.emit('didReceiveNetworkIncrementalData', [id, text, 0, -1]),
      }),
    );
    handset.emit('didCompleteNetworkResponse', [id, '', false]);
  } catch (error) {
    if (!controller.signal.aborted)
      handset.emit('didCompleteNetworkResponse', [id, String(error), false]);
  }
}

export function dropConnections() {
  running.forEach(controller => controller.abort());
  running.clear();
}

function sendFromIos(query: Query, onId: (id: number) => void) {
  onId(++lastId);
  send(lastId, query);
}

function sendFromAndroid(
  method: string,
  url: string,
  id: number,
  headers: Query['headers'],
  data: Query['data'],
) {
  send(id, { method, url, headers, data });
}

/** The native side of React Native's XMLHttpRequest. */
export const Networking = {
  get sendRequest() {
    return handset.os === 'ios' ? sendFromIos : sendFromAndroid;
  },
  abortRequest: (id: number) => running.get(id)?.abort(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
