import { RESOURCES } from '@park-guide/core';
import { emailOf, PASSWORD } from '../../src/testing/fakeApi/accounts';

const A_DISTANCE = '\\d\\sk?m';

/** Ends on the Editor Console. */
export async function signInThroughForm(page, role) {
  await page.goto('/app/more');
  await page.getByRole('button', { name: /^Editor sign-in/ }).click();
  await page.getByLabel('Email').fill(emailOf(role));
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL('**/console');
}

/** Every screen of the sample park: its address, and a pattern that only its content matches. */
export async function screensOf(api) {
  const rows = Object.fromEntries(
    await Promise.all(
      RESOURCES.map(async name => [name, await api.list(name)]),
    ),
  );
  const [game] = rows['ar-games'];
  const photoZone = rows.posts.find(post => post.photoFrameMediaId);
  return {
    'AR Scan': ['ar', A_DISTANCE],
    Exhibitions: ['street/exhibitions', 'Open now'],
    Exhibition: [`street/exhibitions/${rows.exhibitions[0].id}`, 'Today, '],
    'City Hub': ['street/hub', 'OpenStreetMap'],
    Shops: ['street/shops', '[1-9]\\d* shops'],
    Building: [`street/shops/${rows.buildings[0].id}`, 'Unit'],
    Park: ['park', A_DISTANCE],
    'Post Detail': [`park/posts/${game.postId}`, 'Guide me'],
    Performances: ['park/performances', 'Upcoming|Live|Past'],
    'Photo Zone': [`photo/${photoZone.id}`, 'Capture'],
    'AR Game': [`game/${game.postId}/${game.id}`, 'Point the camera'],
    'Park Map': ['map', A_DISTANCE],
    More: ['more', 'Clear cache'],
    'Smart Services': ['more/services', 'City bikes'],
    'Sign-in': ['sign-in', 'Password'],
    Console: ['more/console', '\\d published'],
    Holidays: ['holidays', 'Dates to add'],
    Marker: [`markers/${game.postId}`, 'Share as image'],
    'Marker sheet': ['markers', 'Share as PDF'],
    ...Object.fromEntries(
      RESOURCES.map(name => [
        `Form for ${name}`,
        [`edit/${name}/${rows[name][0].id}`, 'Save'],
      ]),
    ),
  };
}
