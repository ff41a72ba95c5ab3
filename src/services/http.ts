import type { AxiosError, AxiosRequestConfig, AxiosInstance } from 'axios';
import * as v from 'valibot';

import { ProblemSchema } from '../../core/schemas/problem.schema';
import { REQUEST_TIMEOUT_MS } from '../constants/timing';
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

async function createClient(baseURL: string): Promise<AxiosInstance> {
  // No first screen waits for axios.
  const { default: axios } = await import('axios');
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  // An error that is not worded as ours came from a proxy on the way.
  client.interceptors.response.use(undefined, ({ response }: AxiosError) => {
    const problem = v.safeParse(ProblemSchema, response?.data);
    throw new RequestError(
      response?.status ?? null,
      problem.success ? problem.output.code : 'unreachable',
    );
  });
  return client;
}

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
    instance ??= await createClient(baseURL);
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
