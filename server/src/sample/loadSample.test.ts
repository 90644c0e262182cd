import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  parseHours,
  RESOURCES,
  SECTIONS,
  SMART_CATEGORIES,
} from '@park-guide/core';
import { splitGlb } from '../media/glb';
import { readPark } from '../park/folder';
import { setUp } from '../setUp';
import { everyRow } from '../testing/everyRow';
import { openClip } from '../testing/mediaFiles';
import { startTestServer } from '../testing/testServer';
import { download, filesFor, filesIn, mediaServer } from '../testing/uploads';
import { anyPicture } from '../testing/validRequests';

describe('the bundled sample', () => {
  let server;
  let park;
  const lists = {};
  const valuesOf = (resource, field) =>
    new Set(lists[resource].map(record => record[field]));

  beforeAll(async () => {
    server = await startTestServer();
    const folder = await readPark(server.context.config.parkDir);
    park = folder.park;
    await setUp({ ...server.context, park }, folder.facilities, true);
    for (const resource of RESOURCES) {
      lists[resource] = (await server.visitor.get(`/${resource}`)).body;
    }
  });
  afterAll(() => server.stop());

  test('fills every list, section and tab', () => {
    expect(RESOURCES.filter(resource => lists[resource].length === 0)).toEqual(
      [],
    );
    expect(valuesOf('posts', 'section')).toEqual(new Set(SECTIONS));
    expect(valuesOf('smart-items', 'category')).toEqual(
      new Set(SMART_CATEGORIES),
    );
    expect(valuesOf('performances', 'status')).toEqual(
      new Set(['scheduled', 'cancelled']),
    );
    expect(valuesOf('posts', 'coverMediaId')).not.toContain(null);
    expect(lists.posts.filter(post => post.photoFrameMediaId)).toHaveLength(2);
    expect(valuesOf('media', 'exhibitionId')).toEqual(
      valuesOf('exhibitions', 'id').add(null),
    );
  });

  test('uses each of its files, with alt text', () => {
    const sources = readdirSync(
      path.join(server.context.config.parkDir, 'content'),
      { recursive: true },
    );
    expect(lists.media).toHaveLength(
      sources.filter(name => /\.(svg|mp4|glb)$/.test(name)).length,
    );
    expect(valuesOf('media', 'altText')).not.toContain(null);
    expect(filesIn(server.env)).toEqual(filesFor(lists.media));
  });

  test('has a clip in H.264 Main with sound, and an animated model for each game', async () => {
    const fileOf = wanted =>
      download(server.visitor, lists.media.find(wanted).url);
    const clip = openClip(await fileOf(media => media.kind === 'video'));
    expect(await clip.getMimeType()).toMatch(/avc1\.4d.*mp4a\.40\.2/);
    for (const { modelMediaId } of lists['ar-games']) {
      const { gltf } = splitGlb(
        await fileOf(media => media.id === modelMediaId),
      );
      expect(gltf.animations).toHaveLength(1);
    }
  });

  test('lies inside the park, and has hours that are understood', () => {
    const { west, south, east, north } = park.bounds;
    const outside = ({ lat, lng }) =>
      lat < south || lat > north || lng < west || lng > east;
    expect(
      [...lists.posts, ...lists.exhibitions, ...lists.buildings].filter(
        outside,
      ),
    ).toEqual([]);
    expect(
      lists.exhibitions.filter(
        venue => !parseHours(venue.hours, venue.closedDays),
      ),
    ).toEqual([]);
  });

  test("dates its shows from the day of loading, by the park's clocks", () => {
    const inPark = instant =>
      new Date(instant).toLocaleString('sv', { timeZone: park.timeZone });
    const [first] = lists.performances;
    expect(inPark(first.startsAt)).toBe(
      `${inPark(lists.posts[0].updatedAt).slice(0, 10)} 12:00:00`,
    );
  });

  test('says of each post, venue and show that it is a sample', () => {
    for (const record of [
      ...lists.posts,
      ...lists.exhibitions,
      ...lists.performances,
    ]) {
      expect(record.body ?? record.description).toMatch(/sample/i);
    }
  });
});

describe("a park folder's own content", () => {
  const { server } = mediaServer();
  const post = { title: 'Jetty', section: 'fun', lat: 60, lng: 24 };
  const showing = (...files) => ({
    ...post,
    gallery: files.map(file => ({ file, altText: 'A jetty' })),
  });

  async function load(postsText) {
    const parkDir = path.join(server.env.DATA_DIR, 'park');
    const write = (name, content) =>
      writeFileSync(path.join(parkDir, 'content', name), content);
    mkdirSync(path.join(parkDir, 'content'), { recursive: true });
    write('posts.json', postsText);
    write('jetty.jpg', await anyPicture());
    write('notes.txt', 'Not a picture');
    return setUp(
      { ...server.context, config: { ...server.context.config, parkDir } },
      [],
      true,
    );
  }

  test('may leave lists out, and be saved by Windows', async () => {
    await load(
      `\ufeff${JSON.stringify([showing('jetty.jpg')], null, 2).replaceAll('\n', '\r\n')}`,
    );
    await server.visitor.get('/media').expect(/"altText":"A jetty"/);
  });

  test.each([
    ['[{', /posts\.json: /],
    [[showing('jetty.jpg', 'gone.jpg')], /gone\.jpg: /],
    [[showing('jetty.jpg', 'notes.txt')], /notes\.txt: file must be an image/],
    [[showing('jetty.jpg', 'jetty.jpg')], /names jetty\.jpg twice/],
    [
      [showing('jetty.jpg'), { ...post, title: 'Pier', lat: 91 }],
      /posts "Pier": lat/,
    ],
  ])(
    'that is wrong loads nothing, and names the cause (%#)',
    async (posts, cause) => {
      const before = await everyRow(server);
      await expect(
        load(typeof posts === 'string' ? posts : JSON.stringify(posts)),
      ).rejects.toThrow(cause);
      expect(await everyRow(server)).toEqual(before);
      expect(filesIn(server.env)).toEqual([]);
    },
  );
});
