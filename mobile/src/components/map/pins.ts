import type { Facility, Post } from '@park-guide/core';
import { facilityKinds, sectionKinds } from '../../config/kinds';
import type { Pin } from './clusters';

export const postPin = ({ id, lat, lng, section, title }: Post): Pin => ({
  ...sectionKinds[section],
  id,
  lat,
  lng,
  label: title,
});

export const facilityPin = ({ id, lat, lng, kind, name }: Facility): Pin => ({
  ...facilityKinds[kind],
  id,
  lat,
  lng,
  label: name,
});
