import { STATUS_CODES } from 'node:http';
import { readManifest } from '../paths';
import { OPERATIONS, type Operation } from './operations';
import { describeSchemas } from './schemas';

const TEXT = { type: 'string' };

const PARAMETERS = [
  {
    name: 'include',
    in: 'query',
    description: 'Editors may ask for drafts too.',
    schema: { ...TEXT, enum: ['drafts'] },
  },
  {
    name: 'If-None-Match',
    in: 'header',
    description: 'The ETag of the copy that the client has.',
    schema: TEXT,
  },
  {
    name: 'Idempotency-Key',
    in: 'header',
    description: 'A retry with the same key does not write again.',
    schema: { ...TEXT, maxLength: 255 },
  },
];

const ref = (kind: string, name: string) => ({
  $ref: `#/components/${kind}/${name}`,
});

function contentOf(name: string) {
  const type = name === 'NewMedia' ? 'multipart/form-data' : 'application/json';
  const schema = name.endsWith('[]')
    ? { type: 'array', items: ref('schemas', name.slice(0, -2)) }
    : ref('schemas', name);
  return { [type]: { schema } };
}

function describeOperation(operation: Operation) {
  const { route, id, summary, editorsOnly, parameters = [], takes } = operation;
  const [status, answer] = operation.answers;
  const inPath = [...route.matchAll(/{(\w+)}/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: TEXT,
  }));
  return {
    operationId: id,
    summary,
    tags: [route.split('/')[1]],
    security: editorsOnly ? [{ bearer: [] }] : [{}, { bearer: [] }],
    parameters: [...inPath, ...parameters.map(name => ref('parameters', name))],
    requestBody: takes && {
      required: takes !== 'MarkerRequest',
      content: contentOf(takes),
    },
    responses: {
      [status]: {
        description: STATUS_CODES[status],
        content: answer && contentOf(answer),
      },
      ...(parameters.includes('If-None-Match') && {
        304: { description: STATUS_CODES[304] },
      }),
      default: ref('responses', 'Problem'),
    },
  };
}

/** The OpenAPI description of the server. */
export function describeApi() {
  const paths: Record<string, object> = {};
  for (const operation of OPERATIONS) {
    const [method, path] = operation.route.split(' ');
    paths[path] = { ...paths[path], [method]: describeOperation(operation) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Park Guide API', version: readManifest().version },
    servers: [{ url: '/' }],
    paths,
    components: {
      schemas: describeSchemas(),
      parameters: Object.fromEntries(PARAMETERS.map(one => [one.name, one])),
      responses: {
        Problem: {
          description: 'A refusal or failure',
          content: {
            'application/problem+json': { schema: ref('schemas', 'Problem') },
          },
        },
      },
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
      },
    },
  };
}
