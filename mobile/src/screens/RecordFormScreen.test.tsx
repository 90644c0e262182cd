import { fireEvent, screen } from '@testing-library/react-native';
import { deviceLocation } from '../testing/deviceLocation';
import { devicePermissions } from '../testing/devicePermissions';
import { api, press, renderApp, settle, typeInto } from '../testing/renderApp';

const openForm = path => renderApp(`edit/${path}`, { signedInAs: 'editor' });

async function fillIn(texts) {
  Object.entries(texts).forEach(([label, text]) => typeInto(label, text));
  await settle();
}

test('each mistake stands beside its field, and goes when it is put right', async () => {
  await openForm('facilities');
  await fillIn({ Coordinates: '60,18', Capacity: '2,5' });
  await press('Save');
  for (const message of [
    'Name is required',
    'Kind is required',
    /^Coordinates .*only one number/,
    'Capacity must be a whole number',
  ]) {
    expect(screen.getByText(message)).toBeVisible();
  }
  expect(api.calls).not.toContain('POST /facilities');

  await fillIn({
    Name: ' East gate ',
    Coordinates: '60.18, 24.93',
    Capacity: '1 200',
  });
  expect(screen.queryByText('Name is required')).toBeNull();
  await press('Parking', 'radio');
  await press('Save');
  expect(api.content.all('facilities')).toMatchObject([
    { name: 'East gate', kind: 'parking', capacity: 1200, published: false },
  ]);
});

describe('a position', () => {
  test('outside the park gets a warning, and an offer if its numbers are swapped', async () => {
    await openForm('buildings');
    await fillIn({ Coordinates: '24.93, 60.18' });
    expect(screen.getByText(/outside the park's map/)).toBeVisible();
    await press('Swap the two numbers');
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
      '60.18, 24.93',
    );
    expect(screen.queryByText(/outside the park's map/)).toBeNull();
  });

  test('comes from the next fix, once', async () => {
    await openForm('posts');
    await press('Use my location');
    await deviceLocation.moveTo({ lat: 60.17712345, lng: 24.935 });
    await deviceLocation.moveTo({ lat: 60.18, lng: 24.94 });
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
      '60.177123, 24.935',
    );
  });

  test('cannot come from a denied location', async () => {
    devicePermissions.deny('location');
    await openForm('posts');
    await press('Use my location');
    expect(screen.getByText(/may not use your location/)).toBeVisible();
  });

  test('comes from a long press on the map', async () => {
    await openForm('posts');
    await press('Pick on map');
    fireEvent(await screen.findByTestId('native-map'), 'longPress', {
      nativeEvent: { coordinate: { latitude: 60.178, longitude: 24.937 } },
    });
    await settle();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
      '60.178, 24.937',
    );
  });
});

test('a performance is entered in park time, and must end after it starts', async () => {
  await openForm('performances');
  await press('Floating stage', 'radio');
  await fillIn({
    Title: 'Midnight jazz',
    'Start date': '26.6.',
    'Start time': '11pm',
    'End time': '00.30',
  });
  await press('Save');
  expect(
    screen.getByText('End time must be later than the start'),
  ).toBeVisible();

  await fillIn({ 'End date': '27 June' });
  await press('Save');
  expect(api.content.all('performances')).toMatchObject([
    {
      startsAt: '2027-06-26T20:00:00.000Z',
      endsAt: '2027-06-26T21:30:00.000Z',
    },
  ]);
});

test("a performance's end moves with its date", async () => {
  await openForm(`performances/${api.add('performances').id}`);
  expect(screen.getByLabelText('Start time')).toHaveDisplayValue('19:00');
  await fillIn({ 'Start date': '5 Nov' });
  await press('Save');
  expect(api.content.all('performances')).toMatchObject([
    {
      startsAt: '2027-11-05T17:00:00.000Z',
      endsAt: '2027-11-05T18:00:00.000Z',
    },
  ]);
});

test("a shop's floor is chosen from its building's", async () => {
  const { id } = api.add('buildings', { name: 'Mall', floors: ['G', '2F'] });
  await openForm('shops');
  await fillIn({ Name: 'Bakery' });
  await press(/^Building:/);
  await press(/^Mall/);
  await press('2F', 'radio');
  await press('Save');
  expect(api.content.all('shops')).toMatchObject([
    { buildingId: id, floor: '2F', unit: '' },
  ]);
});

test('a floor that has shops cannot be removed', async () => {
  const { id } = api.add('buildings');
  api.add('shops', { buildingId: id, floor: '1F' });
  await openForm(`buildings/${id}`);
  await fillIn({ Floors: 'B1' });
  await press('Save');
  expect(screen.getByText(/floor.* shops/i)).toBeVisible();

  await fillIn({ Floors: 'B1;1F , 2F,' });
  await press('Save');
  expect(api.content.all('buildings')[0].floors).toEqual(['B1', '1F', '2F']);
});

test('a smart service starts in the category it was created from, and its link is completed', async () => {
  await openForm(
    `smart-items?preset=${encodeURIComponent('{"category":"energy"}')}`,
  );
  await fillIn({ Title: 'Solar benches', 'Link address': 'example.org/solar' });
  await press('Save');
  expect(api.content.all('smart-items')).toMatchObject([
    {
      category: 'energy',
      linkUrl: 'https://example.org/solar',
      linkLabel: null,
    },
  ]);
});

describe("an exhibition's hours", () => {
  test('are previewed for 14 days as they are typed', async () => {
    await openForm('exhibitions');
    await fillIn({
      'Opening hours': 'Daily 10am–6pm',
      'Closed days': 'Mondays',
    });
    expect(
      screen.getByLabelText('Today, Fri 25 Jun: 10:00–18:00'),
    ).toBeVisible();
    expect(screen.getByLabelText('Mon 5 Jul: Closed')).toBeVisible();
    expect(screen.getAllByRole('listitem')).toHaveLength(14);

    await fillIn({ 'Closed days': 'Mondays, Midsummer' });
    expect(screen.getByText(/^“Midsummer” was not understood/)).toBeVisible();
    expect(screen.queryByRole('listitem')).toBeNull();
  });

  test('take "Closed today" with a reason, and drop special days that are over', async () => {
    const past = {
      from: '2027-06-01',
      to: '2027-06-24',
      hours: null,
      reason: 'a strike',
    };
    await openForm(
      `exhibitions/${api.add('exhibitions', { exceptions: [past] }).id}`,
    );
    await press('Closed today');
    await fillIn({ Reason: 'renovation' });
    expect(
      screen.getByLabelText('Today, Fri 25 Jun: Closed, Renovation'),
    ).toBeVisible();
    await press('Save');
    expect(api.content.all('exhibitions')[0].exceptions).toEqual([
      {
        from: '2027-06-25',
        to: '2027-06-25',
        hours: null,
        reason: 'renovation',
      },
    ]);
    expect(screen.queryByLabelText('Reason')).toBeNull();
  });

  test('take special hours for a run of days', async () => {
    await openForm(`exhibitions/${api.add('exhibitions').id}`);
    await press('Special days');
    await fillIn({
      'First day': '1 Jul',
      'Last day': '30 Jun',
      'Special hours': '12-16',
    });
    await press('Save');
    expect(
      screen.getByText('Last day must not be before the first day'),
    ).toBeVisible();
    await fillIn({ 'Last day': '2 Jul' });
    expect(
      screen.getByLabelText('Fri 2 Jul: 12:00–16:00, Special hours'),
    ).toBeVisible();

    await press('Remove special day 1');
    expect(screen.getByLabelText('Fri 2 Jul: 10:00–18:00')).toBeVisible();
  });
});

test('a visitor who opens a form is sent to sign in', async () => {
  await renderApp('edit/posts');
  expect(screen.getByRole('button', { name: 'Go to sign-in' })).toBeVisible();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
