import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

const STOP_PATIENCE_MS = 20_000;
const LINES_KEPT = 30;

/** Collects the ways to stop what has been started, and runs them once. */
export function createCleanup() {
  const steps: (() => unknown)[] = [];
  let done: Promise<void> | undefined;
  return {
    add: (step: () => unknown) => void steps.push(step),
    run: () =>
      (done ??= (async () => {
        for (let step = steps.pop(); step; step = steps.pop()) await step();
      })()),
  };
}

export type Cleanup = ReturnType<typeof createCleanup>;

interface Program {
  name: string;
  command: [string, ...string[]];
  cwd: string;
  env: Record<string, string>;
  /** What it prints when it is ready. */
  ready: RegExp;
  onLine?: (line: string) => void;
}

/** Resolves once the program is ready. `ended` gives its last words if it stops later. */
export async function startProgram(program: Program, cleanup: Cleanup) {
  const [file, ...args] = program.command;
  // In a group of its own it gets one interrupt, from us. A second would cut its clean-up short.
  const child = spawn(file, args, {
    cwd: program.cwd,
    env: { ...process.env, ...program.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  let lines: string[] = [];
  const ended = once(child, 'exit').then(
    () => new Error(`${program.name} stopped:\n${lines.join('\n')}`),
  );

  cleanup.add(async () => {
    child.kill('SIGINT');
    const timer = setTimeout(
      () => child.pid && process.kill(-child.pid, 'SIGKILL'),
      STOP_PATIENCE_MS,
    );
    await ended;
    clearTimeout(timer);
  });

  await new Promise<void>((resolve, reject) => {
    void ended.then(reject, reject);
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (raw) => {
        const line = stripVTControlCharacters(raw);
        lines = [...lines.slice(-LINES_KEPT), line];
        program.onLine?.(line);
        if (program.ready.test(line)) resolve();
      });
    }
  });
  return { ended };
}
