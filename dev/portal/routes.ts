import { notFound, type Incoming, type Reply } from './http';
import { API_PATH, callMethod } from './okapi/methods';
import { PICTURES_PATH } from './pictures/addresses';
import { servePicture } from './pictures/serve';
import { cachePage, homePage } from './site/cachePages';
import { CACHE_PAGE_PATH } from './site/links';
import { askConsent, CONSENT_PATH, logIn, LOGIN_PATH } from './site/signIn';
import type { Site } from './state/site';

const PAGES: Record<string, (site: Site, request: Incoming) => Reply> = {
  '/': homePage,
  [CACHE_PAGE_PATH]: cachePage,
  [LOGIN_PATH]: logIn,
  [CONSENT_PATH]: askConsent,
};

export const isApiRequest = ({ path }: Incoming) => path.startsWith(API_PATH);

export const isPictureRequest = ({ path }: Incoming) => path.includes(`/${PICTURES_PATH}/`);

export function route(site: Site, request: Incoming): Reply {
  if (isApiRequest(request)) return callMethod(site, request);
  if (isPictureRequest(request)) return servePicture(request.path);
  return PAGES[request.path]?.(site, request) ?? notFound();
}
