import type { AxiosRequestConfig, AxiosInstance } from 'axios';
import * as v from 'valibot';

import type { Bearer } from '../types/backend.type';

import { codeOf, RequestError } from './requestError';

export async function bearerHeaders(
  bearer: Bearer | null,
): Promise<Record<string, string>> {
  const token = await bearer?.token();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

type Reply = Promise<{ data: unknown }>;

export type Http = Record<
  'get' | 'post' | 'put' | 'delete',
  (url: string, data?: unknown) => Reply
> & { request: (config: AxiosRequestConfig) => Reply };

/** Every request of the app's goes through here. */
export function createHttp(
  baseURL: string,
  currentBearer: () => Bearer | null,
): Http {
  let instance: AxiosInstance | undefined;

  async function send(
    config: AxiosRequestConfig,
    bearer: Bearer | null,
  ): Reply {
    // The token is read at once, since signing out erases it.
    const headers = await bearerHeaders(bearer);
    // No first screen waits for axios.
    instance ??= (await import('./client')).createClient(baseURL);
    return instance({ headers, ...config });
  }

  function request(config: AxiosRequestConfig): Reply {
    const bearer = currentBearer();
    return send(config, bearer).catch((error: unknown) => {
      // A late 401 must not end a sign-in that was made since.
      if (codeOf(error) === 'signedOut' && bearer === currentBearer())
        bearer?.onExpired();
      throw error instanceof RequestError
        ? error
        : new RequestError(null, 'unreachable');
    });
  }

  return {
    request,
    get: url => request({ method: 'GET', url }),
    post: (url, data) => request({ method: 'POST', url, data }),
    put: (url, data) => request({ method: 'PUT', url, data }),
    delete: url => request({ method: 'DELETE', url }),
  };
}

/** Checks a reply's body against its schema: `http.get(path).then(replyAs(Schema))`. */
export function replyAs<Data>(
  schema: v.GenericSchema<unknown, Data>,
): (response: { data: unknown }) => Data {
  return response => v.parse(schema, response.data);
}

/** For a call that succeeds with an empty reply. A page in its place is a proxy's. */
export function noReply({ data }: { data: unknown }): void {
  if (data) throw new RequestError(null, 'unreachable');
}
