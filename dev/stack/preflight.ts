import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

import { LOOPBACK, type Ports } from './ports';

/** Something that the person at the keyboard can put right. It is shown as one line. */
export class SetupProblem extends Error {}

export function findProgram(name: string): string | undefined {
  const found = spawnSync('/bin/sh', ['-c', 'command -v "$0"', name], { encoding: 'utf8' });
  return found.stdout.trim() || undefined;
}

function requireEmulatorTools(): void {
  // macOS has a `java` that only says that Java is missing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'Java was not found. The Firestore emulator needs Java 17 or later on PATH.',
    );
  }
  if (!findProgram('firebase')) {
    throw new SetupProblem(
      'The Firebase CLI was not found on PATH. Install firebase-tools 14 or later.',
    );
  }
}

function isBusy(port: number, host: string): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = createServer()
      .once('error', (error: NodeJS.ErrnoException) => resolve(error.code === 'EADDRINUSE'))
      .listen(port, host, () => probe.close(() => resolve(false)));
  });
}

export async function preflight(ports: Ports): Promise<void> {
  requireEmulatorTools();
  for (const [name, port] of Object.entries(ports)) {
    if ((await isBusy(port, LOOPBACK)) || (await isBusy(port, '::1'))) {
      throw new SetupProblem(
        `Port ${port} (${name}) is in use. Stop what is using it, or set HOLLOWLOG_PORT to move all ports.`,
      );
    }
  }
}
