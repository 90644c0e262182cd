import { screen } from '@testing-library/react-native';
import { api, press, renderApp, typeInto } from '../testing/renderApp';

test('acceptance 7: shops by floor', async () => {
  const { id } = api.add('buildings', {
    name: 'Lakeside Mall',
    floors: ['B1', '1F'],
  });
  api.add('shops', {
    buildingId: id,
    floor: '1F',
    name: 'Bakery',
    unit: '101',
    category: 'Food',
    hours: '8-18',
  });
  await renderApp('street/shops');

  await press(/^Lakeside Mall/);
  for (const text of ['Bakery', 'Unit 101', 'Food', '8-18']) {
    expect(screen.getByText(text)).toBeVisible();
  }

  await press('B1', 'tab');
  expect(screen.getByText('No shops listed on this floor')).toBeVisible();
  expect(screen.queryByText('Bakery')).toBeNull();
});

test('a search ignores case and accents, and says where each shop is', async () => {
  const { id } = api.add('buildings');
  api.add('shops', { buildingId: id, name: 'Café Töölö', floor: 'B1' });
  api.add('shops', { buildingId: id, name: 'Bookshop' });
  await renderApp('street/shops');

  typeInto('Search shops', ' TOOLO cafe ');
  expect(screen.getByText('Lakeside Mall · B1 · Unit 101')).toBeVisible();
  expect(screen.queryByText('Bookshop')).toBeNull();

  typeInto('Search shops', 'pharmacy');
  expect(screen.getByText('No shop by that name')).toBeVisible();
});
