import built from '../generated/settings.json';
import type { Settings } from './settings.types';

/** Written by `npm run build:phone`. */
export const settings: Settings = built;
