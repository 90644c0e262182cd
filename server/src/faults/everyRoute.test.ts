import { RESOURCES } from '@park-guide/core';
import fc from 'fast-check';
import * as z from 'zod';
import { createApp } from '../app';
import { OPERATIONS } from '../openapi/operations';
import { everyRow } from '../testing/everyRow';
import { serverPerFile } from '../testing/testServer';
import { send, validRequest } from '../testing/validRequests';

const server = serverPerFile();

let api;
beforeAll(async () => {
  api = (await server.visitor.get('/openapi.json').expect(200)).body;
});

function expectDescribed(answer, [status, name]) {
  expect(answer.status).toBe(status);
  if (name) {
    const item = z.fromJSONSchema(
      api.components.schemas[name.replace('[]', '')],
    );
    const schema = name.endsWith('[]') ? z.array(item) : item;
    expect(schema.safeParse(answer.body).error).toBeUndefined();
  }
}

test('the OpenAPI description lists exactly the routes that there are', () => {
  const routesOf = ({ stack = [] }) =>
    stack.flatMap(({ route, handle }) =>
      route
        ? Object.keys(route.methods).map(
            method => `${method} ${route.path.replace(/:(\w+)/g, '{$1}')}`,
          )
        : routesOf(handle),
    );
  const pages = [
    'get /',
    'get /sw.js',
    'get /index.html',
    'get /{*screen}',
    'get /openapi.json',
  ];

  expect(new Set(routesOf(createApp(server.context, 'atlas').router))).toEqual(
    new Set([...pages, ...OPERATIONS.map(({ route }) => route)]),
  );
});

test.each(OPERATIONS.filter(({ editorsOnly }) => editorsOnly))(
  '$route is for editors alone',
  async ({ route, answers }) => {
    const request = await validRequest(server, route);
    const before = await everyRow(server);
    expectDescribed(await send(server.visitor, request), [401, 'Problem']);
    expectDescribed(await send(server.viewer, request), [403, 'Problem']);
    expect(await everyRow(server)).toEqual(before);
    expectDescribed(await send(server.editor, request), answers);
  },
);

test.each(OPERATIONS.filter(({ editorsOnly }) => !editorsOnly))(
  '$route is for everyone',
  async ({ route, answers }) => {
    for (const agent of [server.visitor, server.viewer, server.editor]) {
      expectDescribed(
        await send(agent, await validRequest(server, route)),
        answers,
      );
    }
  },
);

test.each(RESOURCES)(
  'the drafts of %s are for editors alone',
  async resource => {
    await server.visitor.get(`/${resource}?include=drafts`).expect(401);
    await server.viewer.get(`/${resource}?include=drafts`).expect(403);
  },
);

describe('generated bad input', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '',
      '\0',
      '\udc00',
      "'",
      '__proto__',
      'x'.repeat(5000),
      '00000000-0000-0000-0000-000000000000',
      '0000-01-01',
      '2027-06-25T19:00:00+23:59',
      `2027-06-25T19:00:00.${'9'.repeat(400)}Z`,
    ),
  );
  const value = fc.oneof(
    text,
    fc.array(text, { maxLength: 3 }),
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(null, -1, 0.5, 2 ** 31, 1e308, 5e-324),
  );
  const urlPart = fc.oneof(
    fc.webSegment(),
    fc.constantFrom('%', '%00', '%ff', '..%2F..', 'x'.repeat(3000)),
  );
  const header = fc.tuple(
    fc.constantFrom(
      'Authorization',
      'Content-Type',
      'Content-Encoding',
      'Accept-Encoding',
      'Idempotency-Key',
      'If-None-Match',
      'If-Match',
      'Range',
    ),
    fc.oneof(
      fc.string(),
      fc.constantFrom(
        'gzip',
        'br',
        'Bearer',
        'Bearer e30.e30.',
        'bytes=999999-',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        'application/json; charset=utf-7',
      ),
    ),
  );

  /** Ways to spoil one part of a request. Each gives the request, ready to await. */
  function spoilt(valid) {
    const sendWith = change => send(server.editor, { ...valid, ...change });
    const field = fc.constantFrom(
      'constructor',
      ...Object.keys(valid.body ?? {}),
    );
    const asField = wrong =>
      valid.file && typeof wrong !== 'string' ? JSON.stringify(wrong) : wrong;
    const inHead = {
      path: [
        urlPart,
        part =>
          sendWith({
            path: valid.path.replace(
              /^(\/[^/]+)(\/[^/]+)?/,
              (_, first) => `${first}/${part}`,
            ),
          }),
      ],
      query: [
        urlPart,
        part =>
          sendWith({
            path: `${valid.path}?include=${part}&signature=${part}&expires=${part}&${part}`,
          }),
      ],
      header: [
        header,
        pair =>
          sendWith({})
            .serialize(JSON.stringify)
            .set(...pair),
      ],
    };
    const inBody = {
      field: [
        fc.tuple(field, value),
        ([name, wrong]) =>
          sendWith({
            body: {
              ...valid.body,
              ...(valid.body.updatedAt && { updatedAt: undefined }),
              [name]: asField(wrong),
            },
          }),
      ],
      bytes: [
        fc.oneof(fc.uint8Array(), fc.json({ maxDepth: 2 })),
        bytes =>
          valid.file
            ? sendWith({ file: Buffer.from(bytes) })
            : sendWith({ body: undefined })
                .type('json')
                .serialize(raw => raw)
                .send(Buffer.from(bytes)),
      ],
    };
    return Object.entries(valid.body ? { ...inHead, ...inBody } : inHead);
  }

  const effort = Number(process.env.FUZZ_EFFORT ?? 1);

  test.each(OPERATIONS.map(({ route }, seed) => [route, seed]))(
    'to %s is accepted or explained, never a 500',
    async (route, seed) => {
      for (const [part, [inputs, attempt]] of spoilt(
        await validRequest(server, route),
      )) {
        await fc.assert(
          fc.asyncProperty(inputs, async input => {
            const { status, type } = await attempt(input);
            expect(`${status} ${type}`).toMatch(
              /^([23]|4\d\d application\/problem\+json)/,
            );
          }),
          { seed, numRuns: effort * (part === 'field' ? 20 : 3) },
        );
      }
    },
  );
});
