import type { FieldError, Problem } from '@park-guide/core';
import { nanoid } from 'nanoid/non-secure';
import { settings } from '../config/settings';
import { noteFailedRequest } from './crashReports';

const TIMEOUT_MS = 15_000;

/** The status of a request that got no answer. */
export const UNREACHABLE = 0;
const WORTH_RETRYING = [UNREACHABLE, 502, 503, 504];

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface Answer {
  status: number;
  text: string;
  etag?: string | null;
}

export interface CallOptions {
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  retry?: boolean;
  /** Sends the request in place of `fetch`, as an upload with progress must. */
  transport?(url: string, headers: Record<string, string>): Promise<Answer>;
}

export class ApiError extends Error {
  readonly status: number;
  readonly errors: FieldError[];

  constructor({ status, text }: Answer) {
    const problem = readProblem(text);
    super(
      problem?.detail ??
        (status === UNREACHABLE
          ? "Can't reach the park's server. Check your connection and try again."
          : `The park's server answered with error ${status}. Try again shortly.`),
    );
    this.status = status;
    this.errors = problem?.errors ?? [];
  }
}

// A proxy in front of the server answers its own errors in HTML.
function readProblem(text: string): Partial<Problem> | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export const serverUrl = (path: string) => settings.apiUrl + path;

async function viaFetch(
  method: Method,
  url: string,
  options: CallOptions,
): Promise<Answer> {
  const { body, headers, timeoutMs = TIMEOUT_MS } = options;
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers:
        body === undefined
          ? headers
          : { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: deadline.signal,
    });
    return {
      status: response.status,
      text: await response.text(),
      etag: response.headers.get('ETag'),
    };
  } catch {
    return { status: UNREACHABLE, text: '' };
  } finally {
    clearTimeout(timer);
  }
}

/** One call and its one retry, whatever the status. The retry never writes twice. */
export async function exchange(
  method: Method,
  path: string,
  options: CallOptions = {},
): Promise<Answer> {
  const url = serverUrl(path);
  const headers = {
    ...(method === 'POST' && { 'Idempotency-Key': nanoid(32) }),
    ...options.headers,
  };
  const attempt = async () => {
    const answer = await (options.transport?.(url, headers) ??
      viaFetch(method, url, { ...options, headers }));
    if (!succeeded(answer)) {
      noteFailedRequest(method, path, answer.status);
    }
    return answer;
  };
  const first = await attempt();
  return options.retry !== false && WORTH_RETRYING.includes(first.status)
    ? attempt()
    : first;
}

export const succeeded = ({ status }: Answer) => status >= 200 && status < 400;
