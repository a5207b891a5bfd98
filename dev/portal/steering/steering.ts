import type { ServerResponse } from 'node:http';

import { jsonReply, notFound, send, textReply, type Incoming, type Reply } from '../http';
import { allParams } from '../okapi/signature';
import { route } from '../routes';
import { Faults, inflict, pause } from './faults';
import { generateCaches } from './generate';
import { CONTROL_PATH, type Commands } from './protocol';
import { Traffic } from './traffic';
import type { Site } from '../state/site';
import { userId, type User } from '../state/user';

/** Stands in front of a controllable portal: takes commands, and watches and disturbs requests. */
export class Steering {
  private readonly faults = new Faults();
  private traffic = new Traffic();
  private delayMs = 0;

  private readonly commands: Commands = {
    generate: (options) => {
      const caches = generateCaches(options);
      for (const cache of caches) this.site.putCache(cache);
      return caches.map(({ code }) => code);
    },
    putCache: (fields) => this.site.putCache(fields),
    removeCache: (code) => void this.site.caches.delete(code),
    addUser: (fields) => {
      const { name, password } = this.site.addUser(fields);
      return { name, password, id: userId(name) };
    },
    revokeTokens: (name) => this.site.grants.revoke(this.userNamed(name)),
    logsBy: (name) => this.userNamed(name).submitted,
    setDelay: (ms) => {
      this.delayMs = ms;
    },
    addFault: (fault) => this.faults.add(fault),
    clearFaults: (match) => this.faults.clear(match),
    requests: (match) => this.traffic.matching(match),
    stats: () => this.traffic.stats,
    resetStats: () => this.traffic.resetStats(),
    reset: () => {
      this.site.reset();
      this.faults.clear();
      this.traffic = new Traffic();
      this.delayMs = 0;
    },
  };

  constructor(private readonly site: Site) {}

  async serve(request: Incoming, response: ServerResponse): Promise<void> {
    if (request.path.startsWith(CONTROL_PATH)) return send(response, this.obey(request));

    const token = this.site.grants.accessTokens.get(allParams(request).get('oauth_token') ?? '');
    const seen = this.traffic.record(request, token?.user.name ?? null, response);
    const fault = this.faults.take(seen);
    await pause(this.delayMs);
    const work = () => route(this.site, request);
    if (fault) await inflict(fault, response, work);
    else send(response, work());
  }

  private obey({ path, body }: Incoming): Reply {
    const name = path.slice(CONTROL_PATH.length);
    if (!Object.hasOwn(this.commands, name)) return notFound();
    try {
      // The input comes from `portalControl`, where the compiler has checked it.
      const { input } = JSON.parse(body) as { input: never };
      return jsonReply({ output: this.commands[name as keyof Commands](input) });
    } catch (error) {
      return textReply(String(error), 400);
    }
  }

  private userNamed(name: string): User {
    const user = this.site.users.get(name);
    if (!user) throw new Error(`There is no user named ${name}.`);
    return user;
  }
}
