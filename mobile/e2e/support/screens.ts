import { RESOURCES } from '@park-guide/core';

/** Every screen's address by name, with ids from the park that is loaded. */
export async function screenAddresses(api) {
  const rows = Object.fromEntries(
    await Promise.all(
      RESOURCES.map(async name => [name, await api.list(name)]),
    ),
  );
  const [game] = rows['ar-games'];
  return {
    'AR Scan': 'ar',
    Exhibitions: 'street/exhibitions',
    Exhibition: `street/exhibitions/${rows.exhibitions[0].id}`,
    'City Hub': 'street/hub',
    Shops: 'street/shops',
    Building: `street/shops/${rows.buildings[0].id}`,
    Park: 'park',
    'Post Detail': `park/posts/${game.postId}`,
    Performances: 'park/performances',
    'Photo Zone': `photo/${rows.posts.find(post => post.photoFrameMediaId).id}`,
    'AR Game': `game/${game.postId}/${game.id}`,
    'Park Map': 'map',
    More: 'more',
    'Smart Services': 'more/services',
    'Sign-in': 'sign-in',
    Console: 'more/console',
    Holidays: 'holidays',
    Marker: `markers/${game.postId}`,
    'Marker sheet': 'markers',
    ...Object.fromEntries(
      RESOURCES.map(name => [
        `Form for ${name}`,
        `edit/${name}/${rows[name][0].id}`,
      ]),
    ),
  };
}
