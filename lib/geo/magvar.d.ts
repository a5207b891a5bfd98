declare module 'magvar' {
  /** The World Magnetic Model. `f` is the total strength, in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
