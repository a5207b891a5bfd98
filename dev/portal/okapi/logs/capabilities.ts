import { isFind } from '../../state/cache';
import type { User } from '../../state/user';
import type { UserCall } from '../call';
import { LOG_TYPES, requestedCache } from './entry';
import { authorRefusal, findsLacking, isEvent, typeRefusal } from './refusals';

function recommending(user: User, types: string[]) {
  if (!types.includes('Found it')) return { can_recommend: 'false', rcmd_founds_needed: null };
  const lacking = findsLacking(user);
  return { can_recommend: lacking ? 'need_more_founds' : 'true', rcmd_founds_needed: lacking };
}

export function capabilities(call: UserCall) {
  const { user } = call;
  const cache = requestedCache(call);
  const types = LOG_TYPES.filter(
    (type) => !typeRefusal(cache, type) && !authorRefusal(cache, type, user),
  );
  return {
    submittable_logtypes: types,
    ...recommending(user, types),
    can_rate: cache.owner !== user.name && types.some(isFind),
    can_set_needs_maintenance: !isEvent(cache),
    can_reset_needs_maintenance: false,
  };
}
