import { screen } from '@testing-library/react-native';
import { emailOf, PASSWORD } from '../../../testing/fakeApi';
import {
  api,
  press,
  renderApp,
  settle,
  typeInto,
} from '../../../testing/renderApp';

const stored = () => api.content.all('posts');
const titleField = () => screen.queryByLabelText('Title');

async function retitleDraft() {
  const post = api.add('posts', { title: 'Old', published: false });
  await renderApp(`edit/posts/${post.id}`, { signedInAs: 'editor' });
  typeInto('Title', 'Mine');
  await settle();
  return post;
}

test('closing asks before it discards a change', async () => {
  await retitleDraft();
  await press('Close');
  await press('Keep editing');
  expect(titleField()).toHaveDisplayValue('Mine');
  await press('Close');
  await press('Discard');
  expect(titleField()).toBeNull();
  expect(stored()).toMatchObject([{ title: 'Old' }]);
});

test('closing asks nothing once the change is undone', async () => {
  await retitleDraft();
  typeInto('Title', 'Old');
  await press('Close');
  expect(titleField()).toBeNull();
});

test('a failed save keeps the form', async () => {
  await retitleDraft();
  api.switches.offline = true;
  await press('Save');
  expect(screen.getByText(/^Not saved. Can't reach/)).toBeVisible();
  api.switches.offline = false;
  await press('Save');
  expect(stored()).toMatchObject([{ title: 'Mine' }]);
  expect(titleField()).toBeNull();
});

test('what is typed during a slow save stays in the form', async () => {
  await retitleDraft();
  api.switches.delayMs = 2000;
  await press('Save');
  typeInto('Text', 'An afterthought');
  await settle(5000);
  expect(stored()).toMatchObject([{ title: 'Mine', body: '' }]);
  await press('Save');
  await settle(5000);
  expect(stored()).toMatchObject([{ title: 'Mine', body: 'An afterthought' }]);
});

test('the form outlives an expired sign-in, even one that is put off', async () => {
  await retitleDraft();
  api.accounts.expire({ refreshToo: true });
  await press('Save');
  await screen.findByLabelText('Password');
  await press('Close');
  await press('Sign in again');
  typeInto('Email', emailOf('editor'));
  typeInto('Password', PASSWORD);
  await press('Sign in');
  await press('Save');
  expect(stored()).toMatchObject([{ title: 'Mine' }]);
});

describe('another editor', () => {
  test('who changed other fields keeps those changes', async () => {
    const { id } = await retitleDraft();
    api.content.update('posts', id, { body: 'Theirs', lat: 60.17123456789 });
    await press('Save');
    expect(stored()).toMatchObject([
      { title: 'Mine', body: 'Theirs', lat: 60.17123456789 },
    ]);
    expect(titleField()).toBeNull();
  });

  test.each([
    ['Keep mine', 'Mine'],
    ['Keep theirs', 'Rival'],
  ])(
    'who changed the same field is shown beside mine: %s',
    async (choice, title) => {
      const { id } = await retitleDraft();
      typeInto('Text', 'My text');
      api.content.update('posts', id, { title: 'Rival', section: 'play' });
      await press('Save');
      expect(screen.getByText('Theirs: Rival')).toBeVisible();
      expect(screen.getByText('Yours: Mine')).toBeVisible();
      await press(choice);
      expect(stored()).toMatchObject([
        { title, body: 'My text', section: 'play' },
      ]);
      expect(titleField()).toBeNull();
    },
  );

  test('who deleted the record does not take my text with it', async () => {
    const { id } = await retitleDraft();
    api.content.remove('posts', id);
    await press('Save');
    expect(screen.getByText(/has deleted this post/)).toBeVisible();
    await press('Save');
    expect(stored()).toMatchObject([{ title: 'Mine', section: 'ecology' }]);
  });
});

describe('a lost answer', () => {
  test('is no clash when the PATCH is retried', async () => {
    await retitleDraft();
    api.switches.answersToLose = 1;
    await press('Save');
    expect(stored()).toMatchObject([{ title: 'Mine' }]);
    expect(titleField()).toBeNull();
  });

  test.each(['Second thoughts', 'Old'])(
    'does not stand in the way of saving %j next',
    async title => {
      await retitleDraft();
      api.switches.answersToLose = 2;
      await press('Save');
      expect(stored()).toMatchObject([{ title: 'Mine' }]);
      typeInto('Title', title);
      await press('Save');
      expect(stored()).toMatchObject([{ title }]);
    },
  );

  test('never makes a second record, even if the form has changed since', async () => {
    await renderApp('edit/posts', { signedInAs: 'editor' });
    typeInto('Title', 'First');
    typeInto('Coordinates', '60.18, 24.93');
    await press('Play', 'radio');
    api.switches.answersToLose = 2;
    await press('Save');
    typeInto('Title', 'Second');
    await press('Save');
    expect(stored()).toMatchObject([{ title: 'Second' }]);
  });
});
