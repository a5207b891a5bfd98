import type { Day, Point } from '../../../contract/listing';
import { loginOf, type Login } from '../logins';
import { seededUuid } from '../random';

const FINDS_PER_RECOMMENDATION = 10;

export interface UserFields {
  name: string;
  findCount?: number;
  recommendationsLeft?: number;
  watched?: string[];
  found?: string[];
  /** Plain text, by cache code. */
  notes?: Record<string, string>;
  solved?: Record<string, Point>;
  ratings?: Record<string, number>;
}

export interface SubmittedLog {
  id: string;
  cacheCode: string;
  type: string;
  /** The day at the portal. */
  date: Day;
  /** As it was sent. */
  comment: string;
  rating: number | null;
  recommended: boolean;
}

export interface User extends Login {
  findCount: number;
  recommendationsGiven: number;
  watched: Set<string>;
  found: Set<string>;
  notes: Record<string, string>;
  solved: Record<string, Point>;
  ratings: Record<string, number>;
  submitted: SubmittedLog[];
}

export const userId = (name: string) => seededUuid(`user ${name}`);

const earnedBy = (findCount: number) => Math.floor(findCount / FINDS_PER_RECOMMENDATION);

export function createUser(fields: UserFields): User {
  const { name, watched, found = [], notes = {}, solved = {}, recommendationsLeft: left } = fields;
  const findCount = fields.findCount ?? found.length + (left ?? 0) * FINDS_PER_RECOMMENDATION;
  return {
    ...loginOf(name),
    findCount,
    recommendationsGiven: left === undefined ? 0 : earnedBy(findCount) - left,
    watched: new Set(watched),
    found: new Set(found),
    notes,
    solved,
    ratings: { ...fields.ratings },
    submitted: [],
  };
}

export const recommendationsLeft = (user: User) =>
  earnedBy(user.findCount) - user.recommendationsGiven;

export const findsToNextRecommendation = (user: User) =>
  Math.max(0, (user.recommendationsGiven + 1) * FINDS_PER_RECOMMENDATION - user.findCount);
