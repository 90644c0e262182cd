import { travel } from '../../geo';

export const VISITOR = { lat: 60.1767, lng: 24.9364 };

export const postAt = (id: string, bearingDeg: number, metres: number) => ({
  id,
  ...travel(VISITOR, bearingDeg, metres),
});

export const PHONE = {
  viewWidth: 390,
  rows: 5,
  crowdWidth: 64,
  widthOf: () => 170,
};
