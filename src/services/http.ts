import axios, { type AxiosError, type AxiosInstance } from 'axios';
import * as v from 'valibot';

import { ProblemSchema } from '../../core/schemas/problem.schema';
import { REQUEST_TIMEOUT_MS } from '../constants/timing';
import type { Bearer } from '../types/backend.type';

import { RequestError } from './requestError';

export async function bearerHeaders(
  bearer: Bearer | null,
): Promise<Record<string, string>> {
  const token = await bearer?.token();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** The app's one axios instance. */
export function createHttp(
  baseURL: string,
  currentBearer: () => Bearer | null,
): AxiosInstance {
  const http = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  // A late 401 must reach the account that asked, not one that signed in since.
  const askedBy = new WeakMap<object, Bearer | null>();

  http.interceptors.request.use(async config => {
    const bearer = currentBearer();
    askedBy.set(config, bearer);
    config.headers.set(await bearerHeaders(bearer));
    return config;
  });

  http.interceptors.response.use(
    undefined,
    ({ config, response }: AxiosError) => {
      if (config && response?.status === 401) askedBy.get(config)?.onExpired();
      const problem = v.safeParse(ProblemSchema, response?.data);
      throw new RequestError(
        response?.status ?? null,
        problem.success ? problem.output.code : 'unreachable',
      );
    },
  );

  return http;
}

/** Checks a reply's body against its schema: `http.get(path).then(replyAs(Schema))`. */
export function replyAs<Data>(
  schema: v.GenericSchema<unknown, Data>,
): (response: { data: unknown }) => Data {
  return response => v.parse(schema, response.data);
}
