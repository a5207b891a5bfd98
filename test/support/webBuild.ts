import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { listen } from '../../dev/portal/listen';
import { EXPO_CLI, EXPO_ENV } from '../../dev/stack/expo';
import { ROOT, scratch } from '../../dev/stack/paths';
import { LOOPBACK } from '../../dev/stack/ports';

export function expo(args, { cwd = ROOT, env = {} } = {}) {
  return promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENV, EXPO_NO_DOTENV: '1', ...env },
    maxBuffer: 50_000_000,
  });
}

const TYPES = { '.css': 'text/css', '.js': 'text/javascript', '.wasm': 'application/wasm' };

/** Exports the dev entry, minified, and serves it. */
export async function serveWebBuild(port, cleanup) {
  const folder = scratch(`web-${port}`);
  await expo(['export', '--platform', 'web', '--output-dir', folder], {
    cwd: path.join(ROOT, 'dev'),
  });
  const server = await listen(
    async (request, response) => {
      const { pathname } = new URL(request.url, 'http://localhost');
      const extension = path.extname(pathname);
      const file = await readFile(path.join(folder, extension ? pathname : 'index.html'));
      const type = extension ? (TYPES[extension] ?? 'application/octet-stream') : 'text/html';
      response.writeHead(200, { 'Content-Type': type }).end(file);
    },
    { port, host: LOOPBACK },
  );
  cleanup.add(server.close);
}
