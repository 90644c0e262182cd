import { travel } from '@park-guide/core';
import { CENTRE } from '../testing/fakeApi/fixtures';
import { createWalkSearch } from './walkSearch';

const place = id => ({ id, ...travel(CENTRE, 0, 100) });

/** A walker whose every search takes 40 steps of 1 ms. */
function setUp() {
  jest.useFakeTimers();
  const work = { steps: 0 };
  const walksFrom = jest.fn(function* (from, places) {
    for (let step = 0; step < 40; step++) {
      jest.setSystemTime(Date.now() + 1);
      work.steps++;
      yield;
    }
    return new Map(places.map(({ id }) => [id, { from }]));
  });
  return { search: createWalkSearch({ walksFrom }), walksFrom, work };
}

test('one search serves every caller, and is not repeated for a standing visitor', () => {
  const { search, walksFrom } = setUp();
  search.want([place('pier')], CENTRE);
  search.want([place('museum'), place('pier')], CENTRE);
  jest.runAllTimers();
  search.want([place('museum')], travel(CENTRE, 0, 4));
  jest.runAllTimers();
  expect(walksFrom).toHaveBeenCalledTimes(1);
  expect([...search.walks.get().keys()]).toEqual(['pier', 'museum']);
});

test('a search gives way to the screen, and a move during it is answered next', () => {
  const { search, work } = setUp();
  search.want([place('pier')], CENTRE);
  jest.runOnlyPendingTimers();
  expect(work.steps).toBeLessThan(16);

  const further = travel(CENTRE, 0, 50);
  search.want([place('pier')], further);
  jest.runAllTimers();
  expect(search.walks.get().get('pier').from).toBe(further);
});

test('a place that an editor has moved is searched for again', () => {
  const { search, walksFrom } = setUp();
  const withdraw = search.want([place('pier')], CENTRE);
  jest.runAllTimers();
  withdraw();
  search.want([{ id: 'pier', ...CENTRE }], CENTRE);
  jest.runAllTimers();
  expect(walksFrom).toHaveBeenLastCalledWith(CENTRE, [
    { id: 'pier', ...CENTRE },
  ]);
});
