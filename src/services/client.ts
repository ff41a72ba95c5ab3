import axios, { type AxiosError, type AxiosInstance } from 'axios';
import * as v from 'valibot';

import { ProblemSchema } from '../../core/schemas/problem.schema';
import { REQUEST_TIMEOUT_MS } from '../constants/timing';

import { RequestError } from './requestError';

/** The app's one axios instance. */
export function createClient(baseURL: string): AxiosInstance {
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
