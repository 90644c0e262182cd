import { createHash } from 'node:crypto';
import {
  markerRequest,
  MAX_MEDIA_BYTES,
  parkPatch,
  readInput,
  readNew,
  readPatch,
  RESOURCES,
  UNKNOWN_MARKER,
} from '@park-guide/core';
import { newCode, Refusal } from './content';

export const etagOf = (answer = null) =>
  `"${createHash('sha1').update(JSON.stringify(answer)).digest('hex')}"`;

function upload({ content, switches }, form) {
  const file = form.get('file');
  const kind = file.type.split('/')[0];
  if (!(kind in MAX_MEDIA_BYTES)) {
    throw new Refusal(415, 'The file is not an image, a video or a model.');
  }
  if (switches.tooLarge || file.size > MAX_MEDIA_BYTES[kind]) {
    throw new Refusal(413, `The ${kind} is over the size limit.`);
  }
  return content.create('media', {
    kind,
    postId: form.get('postId'),
    exhibitionId: form.get('exhibitionId'),
  });
}

/** One request's `[status, body]`. */
export function route(api, { method, url, authorization, body }) {
  const { content, accounts, switches } = api;
  const [name, id, action] = url.pathname
    .slice(1)
    .split('/')
    .map(decodeURIComponent);
  if (name === 'auth') {
    return [id === 'logout' ? 204 : 200, accounts[id](body)];
  }

  const role = accounts.roleOf(authorization);
  const drafts = url.searchParams.get('include') === 'drafts';
  if (
    (method !== 'GET' || drafts) &&
    (role !== 'editor' || (switches.forbidden && !drafts))
  ) {
    throw role
      ? new Refusal(403, 'Only editors may do this.')
      : new Refusal(401, 'Sign in first.');
  }

  if (name === 'health') {
    return [204];
  }
  if (name === 'park') {
    api.park = {
      ...api.park,
      ...(method === 'PATCH' && readInput(parkPatch, body)),
    };
    return [200, api.park];
  }
  if (name === 'etags') {
    const lists = RESOURCES.map(list => [list, etagOf(content.visible(list))]);
    return [200, { park: etagOf(api.park), ...Object.fromEntries(lists) }];
  }
  if (name === 'markers') {
    const post = content
      .visible('posts')
      .find(({ markerCode }) => markerCode === id);
    if (!post) {
      throw new Refusal(404, UNKNOWN_MARKER);
    }
    return [200, { postId: post.id }];
  }
  if (!RESOURCES.includes(name)) {
    throw new Refusal(404, 'No such route.');
  }
  if (action === 'marker') {
    const { design } = readInput(markerRequest, body ?? {});
    const { markerCode } = content.update(name, id, {
      markerCode: newCode(),
      ...(design && { markerDesign: design }),
    });
    return [201, { markerCode }];
  }

  switch (method) {
    case 'GET':
      return [200, drafts ? content.all(name) : content.visible(name)];
    case 'POST':
      return [
        201,
        name === 'media'
          ? upload(api, body)
          : content.create(name, readNew(name, body)),
      ];
    case 'PATCH':
      return [200, content.update(name, id, readPatch(name, body))];
    default:
      return [204, content.remove(name, id)];
  }
}
