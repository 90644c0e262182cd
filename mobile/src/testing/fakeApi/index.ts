import { InvalidInput } from '@park-guide/core';
import { createAccounts } from './accounts';
import { createContent, Refusal } from './content';
import { fixtures, testPark } from './fixtures';
import { etagOf, route } from './routes';

export { emailOf, PASSWORD } from './accounts';
export * from './fixtures';

const wait = (ms, signal) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('Aborted'));
    });
  });

function outcome(api, request) {
  try {
    return route(api, request);
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof InvalidInput)) {
      throw error;
    }
    const { status = 400, message: detail, errors } = error;
    return [status, { title: 'Refused', status, detail, errors }];
  }
}

/** The server's routes in memory, behind a `fetch`. The contract suite keeps it true. */
export function createFakeApi() {
  const answered = new Map();
  const api = {
    park: testPark,
    content: createContent(),
    /** `accounts.expire()` is the 401 switch. */
    accounts: createAccounts(),
    switches: {
      delayMs: 0,
      offline: false,
      forbidden: false,
      tooLarge: false,
      answersToLose: 0,
    },
    /** Every request made, as "GET /posts". */
    calls: [],

    /** Stores a published record, filling in what the test does not care about. */
    add: (resource, values = {}) =>
      api.content.create(resource, {
        ...fixtures[resource],
        published: true,
        ...values,
      }),

    async fetch(address, { method = 'GET', body, signal, ...init } = {}) {
      const url = new URL(address, 'http://localhost');
      const headers = new Headers(init.headers);
      api.calls.push(`${method} ${url.pathname}${url.search}`);
      if (api.switches.delayMs) {
        await wait(api.switches.delayMs, signal);
      }
      if (api.switches.offline) {
        throw new TypeError('Network request failed');
      }

      const key = headers.get('Idempotency-Key');
      const [status, answer] =
        answered.get(key) ??
        outcome(api, {
          method,
          url,
          authorization: headers.get('Authorization'),
          body: typeof body === 'string' ? JSON.parse(body) : body,
        });
      if (key && status < 300) {
        answered.set(key, [status, answer]);
      }
      if (method !== 'GET' && api.switches.answersToLose > 0) {
        api.switches.answersToLose--;
        throw new TypeError('Network request failed');
      }

      const text = JSON.stringify(answer);
      const ETag = etagOf(answer);
      const type =
        status < 400 ? 'application/json' : 'application/problem+json';
      return headers.get('If-None-Match') === ETag
        ? new Response(null, { status: 304 })
        : new Response(text, {
            status,
            headers: { ETag, 'Content-Type': type },
          });
    },
  };
  return api;
}
