import { screen } from '@testing-library/react-native';
import { api, press, renderApp, typeInto } from '../testing/renderApp';

test("adds and removes holidays without undoing another editor's", async () => {
  await renderApp('holidays', { signedInAs: 'editor' });
  expect(screen.getByText('No holidays ahead')).toBeVisible();
  api.park = { ...api.park, holidays: ['2027-12-06'] };
  typeInto('Dates to add', '24 Dec, 1.1.');
  await press('Add');
  expect(api.park.holidays).toEqual(['2027-12-06', '2027-12-24', '2028-01-01']);
  expect(screen.getByLabelText('Dates to add')).toHaveDisplayValue('');

  await press('Remove Fri 24 Dec 2027');
  expect(api.park.holidays).toEqual(['2027-12-06', '2028-01-01']);
});

test('an ambiguous date adds nothing and stays as typed', async () => {
  await renderApp('holidays', { signedInAs: 'editor' });
  typeInto('Dates to add', '24 Dec, 6/12/2027');
  await press('Add');
  expect(
    screen.getByText(/“6\/12\/2027” could be 6 Dec or 12 Jun/),
  ).toBeVisible();
  expect(api.park.holidays).toEqual([]);
  await press('Close');
  expect(screen.getByText('Leave without saving?')).toBeVisible();
});
