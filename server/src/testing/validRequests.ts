import sharp from 'sharp';
import { PASSWORD, type TestServer } from './testServer';

/** A small picture, different each time. */
export const anyPicture = () =>
  sharp({
    create: {
      width: 64,
      height: 48,
      channels: 3,
      background: 'teal',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .jpeg()
    .toBuffer();

export interface RequestParts {
  method: string;
  path: string;
  body?: Record<string, unknown>;
  file?: Buffer;
}

export function send(agent, { method, path, body, file }: RequestParts) {
  const request = agent[method](path);
  return file
    ? request.field(body).attach('file', file, 'picture.jpg')
    : request.send(body);
}

export const uploadTo = async (postId: string): Promise<RequestParts> => ({
  method: 'post',
  path: '/media',
  body: { postId },
  file: await anyPicture(),
});

/** A request to a route of the OpenAPI description that works for an editor. */
export async function validRequest(
  server: TestServer,
  route: string,
): Promise<RequestParts> {
  const [method, path] = route.split(' ');
  const account = { email: 'editor@example.org', password: PASSWORD };

  switch (route) {
    case 'post /auth/login':
      return { method, path, body: account };
    case 'post /auth/refresh':
    case 'post /auth/logout': {
      const { body } = await server.visitor.post('/auth/login').send(account);
      return { method, path, body: { refreshToken: body.refreshToken } };
    }
    case 'patch /park':
      return { method, path, body: { holidays: ['2027-05-01'] } };
    case 'get /markers/{code}':
      return {
        method,
        path: `/markers/${(await server.create('posts')).markerCode}`,
      };
    case 'post /posts/{id}/marker':
      return {
        method,
        path: `/posts/${(await server.create('posts')).id}/marker`,
        body: { design: 'leaf' },
      };
    case 'post /media':
      return uploadTo((await server.create('posts')).id);
    case 'get /files/{name}': {
      const upload = await validRequest(server, 'post /media');
      return { method, path: (await send(server.editor, upload)).body.url };
    }
  }

  const resource = path.split('/')[1];
  if (method === 'get') {
    return { method, path };
  }
  const record = await server.create(resource);
  return {
    method,
    path: path.replace('{id}', record.id),
    body: method === 'delete' ? undefined : record,
  };
}
