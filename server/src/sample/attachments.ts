import path from 'node:path';
import pLimit from 'p-limit';
import { prepareMedia, type PreparedMedia } from '../media/prepare';
import { blaming, type SampleContent } from './content';

/** Puts every file that the content names through the checks and sizing of an upload. */
export async function prepareAttachments(
  { posts, exhibitions }: SampleContent,
  contentDir: string,
  stagingDir: string,
) {
  const files = [
    ...posts.flatMap(post => [
      ...post.gallery,
      post.photoFrame,
      post.game?.model,
    ]),
    ...exhibitions.flatMap(exhibition => exhibition.gallery),
  ].flatMap(attachment => attachment?.file ?? []);
  const repeated = files.find((file, index) => files.indexOf(file) < index);
  if (repeated) {
    throw new Error(
      `${contentDir} names ${repeated} twice. A file belongs to one record.`,
    );
  }

  const prepared = new Map<string, PreparedMedia>();
  const inTurn = pLimit(8);
  const jobs = files.map(file =>
    inTurn(async () => {
      const source = path.join(contentDir, file);
      const kind = file.endsWith('.svg') ? 'image' : undefined;
      prepared.set(
        file,
        await prepareMedia(source, stagingDir, kind).catch(blaming(source)),
      );
    }),
  );
  // None may still be writing when a failure removes the staging folder.
  await Promise.allSettled(jobs);
  await Promise.all(jobs);
  return prepared;
}
