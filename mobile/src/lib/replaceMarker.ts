import type { MarkerDesign, Post } from '@park-guide/core';
import { request } from './api';
import { noteWrite } from './writes';

/** Issues a new code, which ends the old one. */
export async function replaceMarker(
  post: Post,
  design: MarkerDesign,
): Promise<void> {
  const { markerCode } = await request<Pick<Post, 'markerCode'>>(
    'POST',
    `/posts/${post.id}/marker`,
    { body: { design } },
  );
  const replaced: Post = { ...post, markerCode, markerDesign: design };
  noteWrite('posts', post.id, replaced);
}
