import type { Call } from './call';
import { badRequest } from './errors';
import { selectFields, type FieldReaders } from './fields';
import { findsToNextRecommendation, recommendationsLeft, userId, type User } from '../state/user';

export function profile(siteUrl: string, username: string) {
  const uuid = userId(username);
  const number = parseInt(uuid.slice(0, 4), 16);
  return { uuid, username, profile_url: `${siteUrl}/viewprofile.php?userid=${number}` };
}

const userFields = (siteUrl: string): FieldReaders<User> => ({
  uuid: ({ name }) => userId(name),
  username: ({ name }) => name,
  profile_url: ({ name }) => profile(siteUrl, name).profile_url,
  caches_found: ({ findCount }) => findCount,
  rcmds_given: ({ recommendationsGiven }) => Math.max(0, recommendationsGiven),
  rcmds_left: recommendationsLeft,
  rcmd_founds_needed: findsToNextRecommendation,
});

export function currentUser({ site, params, user }: Call) {
  if (!user) {
    throw badRequest(
      'You must either: 1. supply the user_uuid argument, or 2. sign your request with an Access Token.',
    );
  }
  return selectFields(userFields(site.url), params.list('fields'))(user);
}
