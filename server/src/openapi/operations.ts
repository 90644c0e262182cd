import { RESOURCES, type Resource } from '@park-guide/core';
import { SCHEMA_NAMES } from './schemas';

export interface Operation {
  route: `${'get' | 'post' | 'patch' | 'delete'} /${string}`;
  id: string;
  summary: string;
  editorsOnly?: true;
  /** Names in the document's `components.parameters`. */
  parameters?: string[];
  /** Schema names. `Name[]` is a list of them. */
  takes?: string;
  answers: [status: number, schema?: string];
}

function operationsOn(resource: Resource): Operation[] {
  const name = SCHEMA_NAMES[resource];
  return [
    {
      route: `get /${resource}`,
      id: `list${name}`,
      summary: 'List the published records',
      parameters: ['include', 'If-None-Match'],
      answers: [200, `${name}[]`],
    },
    {
      route: `post /${resource}`,
      id: `create${name}`,
      summary: resource === 'media' ? 'Upload a file' : 'Create a record',
      editorsOnly: true,
      parameters: ['Idempotency-Key'],
      takes: `New${name}`,
      answers: [201, name],
    },
    {
      route: `patch /${resource}/{id}`,
      id: `edit${name}`,
      summary: 'Change some fields; a stale updatedAt gets 409',
      editorsOnly: true,
      takes: `${name}Patch`,
      answers: [200, name],
    },
    {
      route: `delete /${resource}/{id}`,
      id: `delete${name}`,
      summary: 'Delete a record and its children',
      editorsOnly: true,
      answers: [204],
    },
  ];
}

export const OPERATIONS: Operation[] = [
  {
    route: 'get /health',
    id: 'checkHealth',
    summary: 'Check the server and its database',
    answers: [204],
  },
  {
    route: 'post /auth/login',
    id: 'signIn',
    summary: 'Sign in',
    takes: 'Credentials',
    answers: [200, 'SignedIn'],
  },
  {
    route: 'post /auth/refresh',
    id: 'refreshTokens',
    summary: 'Trade a refresh token for new tokens',
    parameters: ['Idempotency-Key'],
    takes: 'RefreshRequest',
    answers: [200, 'SignedIn'],
  },
  {
    route: 'post /auth/logout',
    id: 'signOut',
    summary: 'End a refresh token',
    takes: 'RefreshRequest',
    answers: [204],
  },
  {
    route: 'get /park',
    id: 'getPark',
    summary: "Get the park's place, time zone and holidays",
    parameters: ['If-None-Match'],
    answers: [200, 'Park'],
  },
  {
    route: 'patch /park',
    id: 'editPark',
    summary: 'Replace the holidays',
    editorsOnly: true,
    takes: 'ParkPatch',
    answers: [200, 'Park'],
  },
  {
    route: 'get /etags',
    id: 'getEtags',
    summary: 'Get the ETag of the park and of each published list',
    answers: [200, 'Etags'],
  },
  ...RESOURCES.flatMap(operationsOn),
  {
    route: 'post /posts/{id}/marker',
    id: 'replaceMarker',
    summary: 'Issue a new marker code; the old one stops working',
    editorsOnly: true,
    parameters: ['Idempotency-Key'],
    takes: 'MarkerRequest',
    answers: [201, 'Marker'],
  },
  {
    route: 'get /markers/{code}',
    id: 'findMarker',
    summary: 'Find the published post that has a marker code',
    answers: [200, 'MarkedPost'],
  },
  {
    route: 'get /files/{name}',
    id: 'getFile',
    summary: "Get the file at a media record's url or thumbUrl, query included",
    answers: [200],
  },
];
