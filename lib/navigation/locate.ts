import { unlessCancelled } from '../async';
import type { Fix, Stop } from '../services';
import { isAccessBlocked, type PositionFeed } from './positionFeed';

const FIX_TIMEOUT_MS = 30_000;
/** A fix from a few seconds ago may be from before the car stopped. */
const FRESH_MS = 3_000;

const ERROR_MESSAGES = {
  denied: 'Hollowlog may not use your location. Allow it in the phone’s settings.',
  approximate:
    'Hollowlog gets only your approximate location. Allow precise location in the phone’s settings.',
  off: 'Location is switched off on this phone.',
  noFix: 'No GPS position came. Move to open sky and try again.',
};

/** Where the phone is now, or an error that says why it cannot tell. */
export async function locate(feed: PositionFeed, signal: AbortSignal): Promise<Fix> {
  const since = Date.now() - FRESH_MS;
  const stops: Stop[] = [];
  const found = new Promise<Fix>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(ERROR_MESSAGES.noFix)), FIX_TIMEOUT_MS);
    // The last refusal may be out of date, so only one from now on counts.
    feed.store.setState(({ access }) => ({ access: access === 'granted' ? access : 'unknown' }));
    stops.push(
      () => clearTimeout(timer),
      feed.store.subscribe(({ access, fix }) => {
        if (isAccessBlocked(access)) reject(new Error(ERROR_MESSAGES[access]));
        else if (fix && fix.time >= since) resolve(fix);
      }),
      feed.follow('good'),
    );
  });
  return unlessCancelled(found, signal).finally(() => stops.forEach((stop) => stop()));
}
