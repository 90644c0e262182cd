import { jest } from '@jest/globals';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { visitorCache } from './visitorCache';

/** A database whose answer is a turn of the event loop old when it arrives. */
function setUp() {
  const state = { version: '1', titles: ['Meadow'] };
  const readVersion = jest.fn(() => nextTurn([{ version: state.version }]));
  const readList = jest.fn(() => nextTurn(state.titles));
  const cached = visitorCache({
    transaction: (_role, work) => work(readVersion),
  });
  const get = async () =>
    JSON.parse((await cached('posts', readList)).identity);
  return { state, readVersion, readList, get };
}

test('a crowd shares one version query and one build', async () => {
  const { get, readVersion, readList } = setUp();
  await Promise.all(Array.from({ length: 100 }, get));
  await Promise.all(Array.from({ length: 100 }, get));

  expect(readVersion).toHaveBeenCalledTimes(2);
  expect(readList).toHaveBeenCalledTimes(1);
});

test('a read after a write does not trust a query sent before the write', async () => {
  const { get, state, readVersion } = setUp();
  await get();
  const early = get();
  await Promise.resolve();
  expect(readVersion).toHaveBeenCalledTimes(2);

  Object.assign(state, { version: '2', titles: [] });
  expect(await Promise.all([early, get()])).toEqual([['Meadow'], []]);
});

test.each(['readVersion', 'readList'])(
  'a failure of %s is not kept',
  async step => {
    const parts = setUp();
    parts[step].mockRejectedValueOnce(new Error('Away'));
    await expect(parts.get()).rejects.toThrow('Away');
    expect(await parts.get()).toEqual(['Meadow']);
  },
);
