import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { getLanguage } from '../i18n/i18n';
import { ApiError } from '../lib/ApiError';
import { useSessionStore } from '../stores/session';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathFor<M extends Method> = { [P in keyof paths]: paths[P] extends Record<M, object> ? P : never }[keyof paths];
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : undefined;

export type RequestBody<M extends Method, P extends PathFor<M>> = paths[P][M] extends { requestBody: infer Body }
  ? JsonContent<Body>
  : undefined;

export type ResponseBody<M extends Method, P extends PathFor<M>> = paths[P][M] extends { responses: infer Responses }
  ? JsonContent<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

type RequestOptions<M extends Method, P extends PathFor<M>> = Pick<AxiosRequestConfig, 'signal' | 'timeout'> &
  (paths[P][M] extends { parameters: infer Parameters } ? Omit<Parameters, 'header' | 'cookie'> : never) &
  (RequestBody<M, P> extends undefined ? { body?: never } : { body: RequestBody<M, P> });

const REQUEST_TIMEOUT_MS = 20_000;

// `indexes: null` sends an array as repeated keys, which is the form that Express parses.
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });

function toApiError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError(0, 'canceled', 'The request was canceled');
  if (!isAxiosError<Partial<Schemas['Error']> | undefined>(error)) return error;
  if (!error.response) return new ApiError(0, 'offline', error.message);
  const { status, data } = error.response;
  return new ApiError(status, data?.code ?? 'service_unavailable', data?.message ?? error.message, data?.details);
}

/** Sends a request as the current user, and rejects with an ApiError. Use it directly only for a non-JSON body. */
export async function sendRawRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  const { token } = useSessionStore.getState();
  const headers = { ...config.headers, 'Accept-Language': getLanguage(), Authorization: token && `Bearer ${token}` };
  const outcome = await httpClient.request<Result>({ ...config, headers }).then(
    (response) => ({ response }),
    (error: unknown) => ({ error: toApiError(error) }),
  );

  if (token && token !== useSessionStore.getState().token) {
    throw new ApiError(0, 'canceled', 'The session ended before the response arrived');
  }
  if ('response' in outcome) {
    onlineManager.setOnline(true);
    return outcome.response.data;
  }
  const { error } = outcome;
  if (error instanceof ApiError && error.code === 'offline') onlineManager.setOnline(false);
  // A guest's read is rejected only while the screens of a user who has just signed out unmount.
  if (error instanceof ApiError && error.status === 401 && (token || config.method !== 'get')) {
    useSessionStore.setState((state) => ({ token: null, rejectionCount: state.rejectionCount + 1 }));
  }
  throw error;
}

/** Calls an operation of the server's OpenAPI document; the path, parameters, body and result are all typed. */
export function sendRequest<M extends Method, P extends PathFor<M>>(
  method: M,
  pathTemplate: P,
  options: RequestOptions<M, P>,
): Promise<ResponseBody<M, P>> {
  const { path, query, body, signal, timeout } = options as AxiosRequestConfig & {
    path?: Record<string, string>;
    query?: object;
    body?: unknown;
  };
  const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(String(path?.[name])));
  return sendRawRequest({ method, url, params: query, data: body, signal, timeout });
}
