import type { ServerResponse } from 'node:http';

import type { Incoming } from '../http';
import { isApiRequest, isPictureRequest } from '../routes';
import { matches } from './match';
import type { Match, SeenRequest, Stats } from './protocol';

const noStats = (): Stats => ({ apiRequests: 0, imageRequests: 0, peakImageRequests: 0 });

/** Remembers and counts the requests that the portal gets. */
export class Traffic {
  stats = noStats();
  private readonly history: SeenRequest[] = [];
  private openImageRequests = 0;

  record(request: Incoming, user: string | null, response: ServerResponse): SeenRequest {
    if (isApiRequest(request)) this.stats.apiRequests += 1;
    if (isPictureRequest(request)) this.countImage(response);
    const seen = { path: request.path, params: Object.fromEntries(request.params), user };
    this.history.push(seen);
    return seen;
  }

  matching(match: Match = []): SeenRequest[] {
    return this.history.filter((request) => matches(request, match));
  }

  resetStats(): void {
    this.stats = noStats();
  }

  private countImage(response: ServerResponse): void {
    this.openImageRequests += 1;
    response.once('close', () => (this.openImageRequests -= 1));
    this.stats.imageRequests += 1;
    this.stats.peakImageRequests = Math.max(this.stats.peakImageRequests, this.openImageRequests);
  }
}
