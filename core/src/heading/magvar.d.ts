declare module 'magvar' {
  /** Angles are in degrees, and the strength `f` in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; inclination: number; f: number };
}
