import { jsonReply, notFound, type Incoming, type Reply } from '../http';
import { Credentials } from './authenticate';
import type { Site } from '../state/site';
import { geocaches } from './caches/geocaches';
import { SEARCHES } from './caches/search';
import { searchAndRetrieve } from './caches/searchAndRetrieve';
import type { Call, UserCall } from './call';
import { badRequest, errorReply, OkapiError } from './errors';
import { capabilities } from './logs/capabilities';
import { submit } from './logs/submit';
import { accessToken, authorize, requestToken } from './oauth';
import { Params } from './params';
import { allParams } from './signature';
import { currentUser } from './users';

export const API_PATH = '/okapi/services/';

type Method = (call: Call, credentials: Credentials) => Reply;

const forAnyone =
  (answer: (call: Call) => unknown): Method =>
  (call, credentials) =>
    jsonReply(answer({ ...call, user: credentials.optionalUser() }));

const forUsers =
  (answer: (call: UserCall) => unknown): Method =>
  (call, credentials) =>
    jsonReply(answer({ ...call, user: credentials.requireUser() }));

const METHODS: Record<string, Method> = {
  ...Object.fromEntries([...SEARCHES].map(([name, search]) => [name, forAnyone(search)])),
  'services/caches/geocaches': forAnyone(geocaches),
  'services/caches/shortcuts/search_and_retrieve': forAnyone(searchAndRetrieve),
  'services/users/user': forAnyone(currentUser),
  'services/logs/submit': forUsers(submit),
  'services/logs/capabilities': forUsers(capabilities),
  'services/oauth/request_token': (call, credentials) => {
    credentials.requireConsumer();
    return requestToken(call);
  },
  'services/oauth/authorize': authorize,
  'services/oauth/access_token': (call, credentials) =>
    accessToken(call, credentials.requireRequestToken()),
};

export function callMethod(site: Site, request: Incoming): Reply {
  const method = METHODS[request.path.replace('/okapi/', '')];
  if (!method) return notFound();
  try {
    if (!['GET', 'POST'].includes(request.method)) throw badRequest('Use GET or POST.');
    const params = new Params(allParams(request));
    return method({ site, params, user: null }, new Credentials(request, site.grants));
  } catch (error) {
    if (error instanceof OkapiError) return errorReply(error);
    throw error;
  }
}
