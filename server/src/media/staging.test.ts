import { writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { jest } from '@jest/globals';
import { MB } from '@park-guide/core';
import { filesIn, mediaServer } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';
import { newName } from './names';
import { withStaging } from './staging';
import { sweepFiles } from './sweep';

const { server, accept, refuse } = mediaServer();

test('an upload is refused while the disk has only enough room for the database', async () => {
  const statfs = jest
    .spyOn(fs, 'statfs')
    .mockResolvedValue({ bsize: MB, blocks: 1000, bavail: 64 });
  const refusal = await refuse(await anyPicture()).finally(() =>
    statfs.mockRestore(),
  );
  expect(refusal).toMatch(/^507 .* disk is full/);
  await accept(await anyPicture());
});

test('files whose rows never commit are taken back', async () => {
  const name = newName('jpg');
  const work = withStaging(server.context, async ({ dir, place }) => {
    writeFileSync(path.join(dir, name), 'picture');
    await place([name]);
    expect(filesIn(server.env)).toContain(name);
    throw new Error('No commit');
  });
  await expect(work).rejects.toThrow('No commit');
  expect(filesIn(server.env)).toEqual([]);
});

test('a sweep spares an upload under way, and files that this database never knew', async () => {
  await withStaging(server.context, async () => {
    writeFileSync(
      path.join(server.context.config.mediaDir, newName('jpg')),
      'picture',
    );
    await sweepFiles(server.context);
    expect(filesIn(server.env)).toHaveLength(2);
  });
});
