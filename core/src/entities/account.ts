import * as z from 'zod';
import { ROLES } from './choices';
import { oneOf, requiredText } from './fields';

const email = requiredText(254)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'must be an email address');

export const credentials = z.object({
  email,
  password: z.string('is required').min(1, 'is required').normalize(),
});
export const refreshRequest = z.object({ refreshToken: requiredText(500) });

export const editorProfile = z.object({
  userId: z.string(),
  role: oneOf(ROLES),
  displayName: z.string(),
});

/** What signing in and refreshing answer. */
export const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: editorProfile,
});

export type Credentials = z.output<typeof credentials>;
export type EditorProfile = z.output<typeof editorProfile>;
export type SignedIn = z.output<typeof signedIn>;
