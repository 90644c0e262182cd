export const SECTIONS = [
  'ecology',
  'play',
  'fun',
  'performance',
  'hub',
] as const;
export const MEDIA_KINDS = ['image', 'video', 'model'] as const;
export const FACILITY_KINDS = ['parking', 'ev_charging', 'toilet'] as const;
export const EXHIBITION_KINDS = [
  'museum',
  'gallery',
  'experience_hall',
  'government',
  'archive',
] as const;
export const WHEELCHAIR_ACCESS = ['yes', 'limited', 'no'] as const;
export const VENUES = ['floating_stage', 'outdoor_theatre'] as const;
export const PERFORMANCE_STATUSES = ['scheduled', 'cancelled'] as const;
export const SMART_CATEGORIES = [
  'transport',
  'safety',
  'energy',
  'everyday',
  'environment',
  'city',
] as const;
export const MARKER_DESIGNS = ['classic', 'wave', 'leaf'] as const;
export const ROLES = ['editor', 'viewer'] as const;

export type Section = (typeof SECTIONS)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type FacilityKind = (typeof FACILITY_KINDS)[number];
export type ExhibitionKind = (typeof EXHIBITION_KINDS)[number];
export type WheelchairAccess = (typeof WHEELCHAIR_ACCESS)[number];
export type Venue = (typeof VENUES)[number];
export type SmartCategory = (typeof SMART_CATEGORIES)[number];
export type MarkerDesign = (typeof MARKER_DESIGNS)[number];
export type Role = (typeof ROLES)[number];
