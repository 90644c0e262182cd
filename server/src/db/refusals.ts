import type pg from 'pg';
import { Refusal } from '../errors';

const NO_POST = ['postId', 'must be a post that exists'] as const;
const NO_MEDIA = 'must be an uploaded file that exists';

/** The field and message for each rule that only the database can check. */
const INVALID: Record<string, readonly [field: string, message: string]> = {
  ends_after_start: ['endsAt', 'must be later than the start'],
  floor_is_in_building: ['floor', "must be one of the building's floors"],
  shops_building_id_fkey: ['buildingId', 'must be a building that exists'],
  cover_is_image: ['coverMediaId', 'must be an image'],
  posts_cover_media_id_fkey: ['coverMediaId', NO_MEDIA],
  photo_frame_is_png: ['photoFrameMediaId', 'must be a transparent PNG'],
  posts_photo_frame_media_id_fkey: ['photoFrameMediaId', NO_MEDIA],
  game_uses_model: ['modelMediaId', 'must be a 3D model'],
  ar_games_model_media_id_fkey: ['modelMediaId', NO_MEDIA],
  ar_games_post_id_fkey: NO_POST,
  media_post_id_fkey: NO_POST,
  media_exhibition_id_fkey: [
    'exhibitionId',
    'must be an exhibition that exists',
  ],
  media_has_one_parent: ['postId', 'or exhibitionId is required, but not both'],
};

const FOREIGN_KEY_VIOLATION = '23503';
const BAD_DATA = /^2[23]/;

/** What to tell the user about a statement that failed, if their input is why. */
export function explain(
  { code = '', constraint = '', hint, message }: pg.DatabaseError,
  deleting: boolean,
): Refusal | undefined {
  if (constraint === 'floors_with_shops_stay') {
    return Refusal.about(
      409,
      'floors',
      `must keep ${hint}, where there are still shops`,
    );
  }
  // Every other reference cascades or is cleared.
  if (deleting && code === FOREIGN_KEY_VIOLATION) {
    return new Refusal(
      409,
      'An AR game still uses the 3D model. Delete the game or give it another model first.',
    );
  }
  if (constraint in INVALID) {
    return Refusal.about(400, ...INVALID[constraint]);
  }
  return BAD_DATA.test(code)
    ? new Refusal(400, `A value cannot be stored: ${message}`)
    : undefined;
}
