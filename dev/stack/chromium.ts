import { findProgram, SetupProblem } from './preflight';

const USUAL_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath(): string {
  const found = process.env.CHROMIUM_PATH ?? USUAL_NAMES.map(findProgram).find(Boolean);
  if (!found)
    throw new SetupProblem('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}
