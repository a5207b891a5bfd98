import { CONTROL_PATH, type Commands } from './steering/protocol';

export type { CacheFields } from './state/cache';
export type { SubmittedLog, UserFields } from './state/user';
export type { Fault, GenerateOptions, SeenRequest, Stats, TestUser } from './steering/protocol';

export type PortalControl = ReturnType<typeof portalControl>;

/** Steers a portal that was started as `controllable`, from any process. */
export function portalControl(url: string) {
  const command =
    <Name extends keyof Commands>(name: Name) =>
    async (...[input]: Parameters<Commands[Name]>): Promise<ReturnType<Commands[Name]>> => {
      const body = JSON.stringify({ input });
      const response = await fetch(url + CONTROL_PATH + name, { method: 'POST', body });
      if (!response.ok) throw new Error(`The portal refused ${name}: ${await response.text()}`);
      return ((await response.json()) as { output: ReturnType<Commands[Name]> }).output;
    };

  return {
    generate: command('generate'),
    putCache: command('putCache'),
    removeCache: command('removeCache'),
    addUser: command('addUser'),
    revokeTokens: command('revokeTokens'),
    logsBy: command('logsBy'),
    setDelay: command('setDelay'),
    addFault: command('addFault'),
    clearFaults: command('clearFaults'),
    requests: command('requests'),
    stats: command('stats'),
    resetStats: command('resetStats'),
    reset: command('reset'),
  } satisfies Record<keyof Commands, unknown>;
}
