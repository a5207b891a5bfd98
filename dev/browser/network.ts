import { watchOnline as watchBrowserOnline } from '@/lib/device/network';
import type { Services } from '@/lib/services';

import { simulator } from './simulator';

/** Makes airplane mode fail every request, even one under way, but those for the app's own code. */
export function obeyAirplaneMode(): void {
  const realFetch = window.fetch;
  let link = new AbortController();
  const adjust = () => {
    if (simulator.getState().isAirplaneMode) link.abort(new TypeError('Airplane mode is on'));
    else if (link.signal.aborted) link = new AbortController();
  };
  adjust();
  simulator.subscribe(adjust);

  window.fetch = (input, init) => {
    const request = new Request(input, init);
    if (new URL(request.url).origin === location.origin) return realFetch(request);
    return realFetch(request, {
      signal: AbortSignal.any([init?.signal ?? request.signal, link.signal]),
    });
  };
}

export const watchOnline: Services['watchOnline'] = (listener) => {
  let isBrowserOnline = true;
  const report = () => listener(isBrowserOnline && !simulator.getState().isAirplaneMode);
  report();
  const stops = [
    simulator.subscribe(report),
    watchBrowserOnline((isOnline) => {
      isBrowserOnline = isOnline;
      report();
    }),
  ];
  return () => stops.forEach((stop) => stop());
};
