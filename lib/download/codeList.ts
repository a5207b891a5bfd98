import { LIMITS } from '@/contract/limits';
import { codeProblem } from '@/contract/rules';

import { formatCount } from '../text/format';
import { withoutInvisibles } from '../text/typed';

export interface Skipped {
  text: string;
  reason: string;
}

const LONGEST_PASTE = 1_000_000;
const SEPARATORS = /[\s,;|"'`„“”‘’«»()[\]{}<>]+/;
/** Outside a link, these separate codes too. */
const PUNCTUATION = /[./:!?&+*#•·–—]+/;
const LIST_MARKER = /^ *(?:\d{1,4}[.)]|-)|(?<= )-(?= )/gm;
const LINK = /^(?:https?:\/\/|[\w.-]{1,253}(?:\.[a-z]{2,}|:\d+)\/)/i;
/** A portal link has its code in `wp=`, or as the whole of its path. */
const CODE_IN_LINK = /[?&](?:wp|waypoint)=(\w+)|^(?:\w+:\/\/)?[^/]+\/(\w+)\/?(?:[?#]|[.!:]*$)/i;

function readCode(text: string): string | Skipped {
  const reason = codeProblem(text.toUpperCase());
  return reason ? { text, reason } : text.toUpperCase();
}

function readWord(text: string): (string | Skipped)[] {
  if (!LINK.test(text)) return text.split(PUNCTUATION).filter(Boolean).map(readCode);
  const [, inQuery, inPath] = CODE_IN_LINK.exec(text) ?? [];
  const code = readCode(inQuery ?? inPath ?? '');
  return [typeof code === 'string' ? code : { text, reason: 'is a link with no cache code in it' }];
}

/** Finds the cache codes in whatever was typed or pasted, each once, and names the rest. */
export function readCodeList(pasted: string): { codes: string[]; skipped: Skipped[] } {
  const codes = new Set<string>();
  const skipped = new Map<string, Skipped>();
  const plain = withoutInvisibles(pasted)
    .normalize('NFKC')
    .replaceAll('&amp;', '&')
    // A URL may directly follow a code or a label, as in "Link:https://…".
    .replace(/(?<!=)https?:\/\//gi, ' $&')
    .replace(LIST_MARKER, '');
  for (const read of plain.split(SEPARATORS).flatMap(readWord)) {
    if (typeof read === 'string') codes.add(read);
    else skipped.set(read.text, read);
  }
  return { codes: [...codes], skipped: [...skipped.values()] };
}

export function notOnPortal(code: string): Skipped {
  const reason = code.startsWith('GC')
    ? 'is a Geocaching.com code, which this portal does not have'
    : 'is not on the portal';
  return { text: code, reason };
}

export const describeSkipped = ({ text, reason }: Skipped) =>
  `“${text.length > 80 ? `${text.slice(0, 80)}…` : text}” ${reason}.`;

/** Why nothing can be downloaded from this text. One bad code among good ones is no such reason. */
export function codeListProblem(pasted: string): string | undefined {
  const limit = `One download takes up to ${formatCount(LIMITS.codesPerDownload)} codes`;
  if (pasted.length > LONGEST_PASTE) return `This text is too long. ${limit}.`;
  const { codes, skipped } = readCodeList(pasted);
  if (codes.length > LIMITS.codesPerDownload) {
    return `${limit}, and these are ${formatCount(codes.length)}.`;
  }
  if (codes.length > 0) return undefined;
  return skipped.slice(0, 5).map(describeSkipped).join('\n') || 'Enter at least one cache code.';
}
