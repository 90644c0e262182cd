import { existsSync, readdirSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { sweepFiles } from '../media/sweep';
import { eventually } from './processes';
import { serverPerFile } from './testServer';

export const upload = (
  agent,
  file: Buffer,
  fields: object,
  name = 'photo.jpg',
) => agent.post('/media').field(fields).attach('file', file, name);

export const download = async (agent, url: string): Promise<Buffer> =>
  (await agent.get(url).responseType('blob').expect(200)).body;

/** Everything in the media folder, uploads under way included. */
export function filesIn({ DATA_DIR }) {
  const list = (dir: string) => (existsSync(dir) ? readdirSync(dir) : []);
  const media = path.join(DATA_DIR, 'media');
  return [...list(media), ...list(path.join(media, 'incoming'))]
    .filter(name => name !== 'incoming')
    .sort();
}

export const filesFor = records =>
  records
    .flatMap(({ url, thumbUrl }) => [url, thumbUrl])
    .map(url => path.basename(url.split('?')[0]))
    .sort();

/** Sends the first half of an upload, and resolves once the server is storing it. */
export async function beginUpload(
  { url, env },
  account,
  file: Buffer,
  postId: string,
) {
  const signedIn = await fetch(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(account),
  });
  const form = new FormData();
  form.set('postId', postId);
  form.set('file', new Blob([file]));
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const request = http.request(`${url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${(await signedIn.json()).accessToken}`,
      'Content-Type': encoded.headers.get('Content-Type'),
      'Content-Length': body.length,
    },
  });
  const status = new Promise(resolve =>
    request
      .on('response', answer => resolve(answer.resume().statusCode))
      .on('error', resolve),
  );
  const half = Math.floor(body.length / 2);
  const before = filesIn(env);
  request.write(body.subarray(0, half));
  await eventually(() =>
    filesIn(env).some(
      name =>
        !before.includes(name) &&
        existsSync(path.join(env.DATA_DIR, 'media/incoming', name, 'upload')),
    ),
  );
  return {
    cut: () => request.destroy(),
    finish() {
      request.end(body.subarray(half));
      return status;
    },
  };
}

/** A server for one test file, with uploads to a new published post. */
export function mediaServer() {
  const server = serverPerFile({ LOG_LEVEL: 'silent' });
  beforeEach(() => sweepFiles(server.context));
  const send = async (file: Buffer, name?: string) =>
    upload(
      server.editor,
      file,
      { postId: (await server.create('posts')).id },
      name,
    );

  return {
    server,
    /** Gives the record, and what a visitor gets for its two addresses. */
    async accept(file: Buffer, name?: string) {
      const { status, body } = await send(file, name);
      expect([status, body.detail]).toEqual([201, undefined]);
      return {
        ...body,
        served: await download(server.visitor, body.url),
        thumb: await download(server.visitor, body.thumbUrl),
      };
    },
    /** Gives the status and reason, having checked that nothing is left behind. */
    async refuse(file: Buffer) {
      const before = filesIn(server.env);
      const { status, body } = await send(file);
      expect(filesIn(server.env)).toEqual(before);
      return `${status} ${body.detail}`;
    },
  };
}
