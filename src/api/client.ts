import axios, { type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios';
import type { z } from 'zod';
import { errorReplySchema } from '../../domain/wire/error';
import { ApiFailure, type FailureKind } from './failure';

const TIMEOUT_MS = 15_000;
const NO_CONTENT = 204;
const KIND_OF_STATUS: Record<number, FailureKind> = {
  401: 'unauthorized',
  404: 'notFound',
  409: 'conflict',
  429: 'rateLimited',
};

export interface Client {
  /** A call whose reply has the shape of `schema`. */
  ask<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T>;
  /** A call that answers 204. */
  tell(request: AxiosRequestConfig): Promise<void>;
}

interface Reply {
  status: number;
  data: unknown;
}

/** Only our own error body is believed: a Wi-Fi login page's 401 must not sign anyone out. */
function failureOf({ status, data }: Reply): ApiFailure {
  const error = errorReplySchema.safeParse(data).data?.error;
  if (!error) return new ApiFailure('offline');
  const kind = KIND_OF_STATUS[status] ?? (status >= 500 ? 'server' : 'refused');
  return new ApiFailure(kind, error.code, error.message);
}

export function createClient(defaults: CreateAxiosDefaults, token?: string): Client {
  const http = axios.create({
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...defaults,
  });

  const send = (request: AxiosRequestConfig): Promise<Reply> =>
    http.request<unknown>(request).catch(() => Promise.reject(new ApiFailure('offline')));

  return {
    async ask(schema, request) {
      const reply = await send(request);
      const parsed = reply.status < 300 ? schema.safeParse(reply.data) : undefined;
      if (!parsed?.success) throw failureOf(reply);
      return parsed.data;
    },
    async tell(request) {
      const reply = await send(request);
      if (reply.status !== NO_CONTENT) throw failureOf(reply);
    },
  };
}
