import type {
  ExhibitionKind,
  FacilityKind,
  Section,
  SmartCategory,
  Venue,
} from '@park-guide/core';
import type { IconName } from '../components/common/Icon';
import { accents } from '../styles/theme';

export interface Kind {
  label: string;
  icon: IconName;
}

export interface ColouredKind extends Kind {
  color: string;
}

export const sectionKinds: Record<Section, ColouredKind> = {
  ecology: { label: 'Ecology', icon: 'eco', color: accents.green },
  play: { label: 'Play', icon: 'photo-camera', color: accents.magenta },
  fun: { label: 'Fun Play', icon: 'attractions', color: accents.orange },
  performance: {
    label: 'Performances',
    icon: 'theater-comedy',
    color: accents.violet,
  },
  hub: { label: 'City Hub', icon: 'location-city', color: accents.teal },
};

export const facilityKinds: Record<FacilityKind, ColouredKind> = {
  parking: { label: 'Parking', icon: 'local-parking', color: accents.blue },
  ev_charging: {
    label: 'EV charging',
    icon: 'ev-station',
    color: accents.green,
  },
  toilet: { label: 'Toilets', icon: 'wc', color: accents.slate },
};

export const exhibitionKinds: Record<ExhibitionKind, Kind> = {
  museum: { label: 'Museum', icon: 'museum' },
  gallery: { label: 'Gallery', icon: 'palette' },
  experience_hall: { label: 'Experience hall', icon: 'touch-app' },
  government: { label: 'Government', icon: 'account-balance' },
  archive: { label: 'Archive', icon: 'inventory-2' },
};

export const venueKinds: Record<Venue, Kind> = {
  floating_stage: { label: 'Floating stage', icon: 'waves' },
  outdoor_theatre: { label: 'Outdoor theatre', icon: 'stadium' },
};

export const smartKinds: Record<SmartCategory, Kind> = {
  transport: { label: 'Transport', icon: 'tram' },
  safety: { label: 'Safety', icon: 'health-and-safety' },
  energy: { label: 'Energy', icon: 'bolt' },
  everyday: { label: 'Everyday', icon: 'local-cafe' },
  environment: { label: 'Environment', icon: 'forest' },
  city: { label: 'City', icon: 'apartment' },
};
