export interface Point {
  lat: number;
  lon: number;
}

/** A calendar day, `YYYY-MM-DD`. It has no time zone, so travel never changes it. */
export type Day = string;

export type CacheStatus = 'available' | 'disabled' | 'archived';

export type ImagePlace = 'gallery' | 'description' | 'log';

export interface ListingImage {
  /** Absolute, http or https. */
  url: string;
  caption: string;
  isSpoiler: boolean;
  place: ImagePlace;
  /** Set when the place is `log`. */
  logId: string | null;
}

export interface PortalLog {
  id: string;
  /** As the portal names it. New types may appear at any time. */
  type: string;
  authorName: string;
  /** The day at the portal. */
  date: Day;
  /** Plain text. The log's pictures are among the listing's images. */
  text: string;
}

export interface Waypoint {
  /** As the portal names it: `parking`, `physical-stage`, `final`, and others at any time. */
  type: string;
  /** The portal's words for the type, such as "Parking area". */
  label: string;
  description: string;
  /** Null when the owner hides the coordinates. */
  point: Point | null;
}

/** What the portal knows of one cache for the signed-in user. */
export interface PersonalMarks {
  notes: string | null;
  solved: Point | null;
  isFound: boolean;
  isWatched: boolean;
}

/** One cache as the functions return it. Fields not named `…Html` are plain text with LF breaks. */
export interface Listing extends Point {
  code: string;
  name: string;
  /** As the portal names it. New types may appear at any time. */
  type: string;
  status: CacheStatus;
  size: string | null;
  difficulty: number | null;
  terrain: number | null;
  ownerName: string | null;
  url: string | null;
  shortDescription: string | null;
  /**
   * Safe HTML. Every picture in it starts `<img src="…"`, where the source is either an inline
   * `data:image/…` or, HTML-escaped, the `url` of an image whose place is `description`.
   */
  descriptionHtml: string;
  /** The description passed `LIMITS.listingHtmlBytes` and lacks the excess. */
  isDescriptionCut: boolean;
  /** Safe HTML without pictures. The portal's licence requires that it is shown. */
  attributionHtml: string;
  hint: string | null;
  attributes: string[];
  lastFoundAt: Day | null;
  recommendations: number | null;
  requiresPassword: boolean;
  waypoints: Waypoint[];
  images: ListingImage[];
  /** Newest first. */
  logs: PortalLog[];
  /** Null when the caller is signed out, so the portal could not tell. */
  personal: PersonalMarks | null;
}

export const EVENT_TYPE = 'Event';
