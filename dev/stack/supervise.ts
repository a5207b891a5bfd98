import { SetupProblem } from './preflight';
import { createCleanup, type Cleanup } from './program';

/** Runs a script's work, then stops all that it started, however it ends. */
export function supervise(work: (cleanup: Cleanup) => Promise<number | void>): void {
  const cleanup = createCleanup();
  let isEnding = false;

  function end(code: number, error?: unknown) {
    if (isEnding) return;
    isEnding = true;
    if (error) console.error(error instanceof SetupProblem ? error.message : error);
    void cleanup.run().finally(() => process.exit(code));
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => end(130));
  process.on('uncaughtException', (error) => end(1, error));
  work(cleanup).then(
    (code) => end(code ?? 0),
    (error: unknown) => end(1, error),
  );
}

/** Servers run until they are told to stop, so one that ends by itself has failed. */
export async function untilOneFails(servers: { ended: Promise<Error> }[]): Promise<never> {
  throw await Promise.race(servers.map((server) => server.ended));
}

/** The functions' own warnings and errors, without the emulators' chatter. */
export function printTrouble(line: string): void {
  if (/"severity":"(WARNING|ERROR)"/.test(line)) console.log(line);
}
