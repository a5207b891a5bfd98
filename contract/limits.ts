/** Every stated limit. The app refuses at these values, and so do the functions. */
export const LIMITS = {
  codesPerCall: 500,
  codesPerDownload: 5_000,
  /** Caches in each request of a download: small enough for a true progress count. */
  cachesPerBatch: 100,
  namePatternBytes: 100,
  namePatternMinCharacters: 3,
  addressCharacters: 200,
  radiusKm: { min: 0.1, max: 50 },
  nearbyCaches: { min: 1, max: 500 },
  recentLogs: { min: 1, max: 20, usual: 5 },
  languages: 10,
  rating: { min: 1, max: 5 },
  listingHtmlBytes: 2_000_000,
  imageBytes: 25_000_000,
  /** Log text, log template, private note and manual description. */
  textCharacters: 20_000,
  /** A manual cache's name and a log password. */
  lineCharacters: 200,
  callsPerUser: { count: 600, windowMs: 10 * 60_000 },
  callTimeoutMs: 30_000,
} as const;

export interface Range {
  min: number;
  max: number;
}
