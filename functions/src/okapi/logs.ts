import { z } from 'zod';

import type { LogOutcome, LogSubmission } from '@/contract/calls';
import { failedWith } from '@/contract/failure';
import { EVENT_TYPE } from '@/contract/listing';

import { ask, siteUrl, type Access, type Params } from './client';
import { day } from './geocache';
import { plainText } from '../html/plainText';

const PORTAL_TYPES = { found: 'Found it', dnf: "Didn't find it", comment: 'Comment' };
const EMOJI = /[\u{10000}-\u{10FFFF}]/u;
/** The portal appends a sentence to its success message for each parameter that it ignored. */
const IGNORED_PARAMETER_WARNING = /However, .*/;

const submitResponse = z.union([
  z.object({ success: z.literal(true), message: z.string(), log_uuid: z.string() }),
  z.object({ success: z.literal(false), message: z.string() }),
]);

const storedLog = z.object({
  uuid: z.string(),
  date: day,
  type: z.string(),
  comment: z.string(),
  user: z.object({ uuid: z.string() }),
});

const isAttendance = (log: LogSubmission) => log.type === 'found' && log.cacheType === EVENT_TYPE;
const portalType = (log: LogSubmission) =>
  isAttendance(log) ? 'Attended' : PORTAL_TYPES[log.type];

/** A rejection has no error code, so the rejected field is derived from its English `message`. */
function createRejection(message: string): Extract<LogOutcome, { accepted: false }> {
  if (/password/i.test(message)) return { accepted: false, message, rejectedField: 'password' };
  if (/recommend/i.test(message)) return { accepted: false, message, rejectedField: 'recommend' };
  return { accepted: false, message };
}

async function askCache<Shape>(
  access: Access,
  code: string,
  params: Params,
  schema: z.ZodType<Shape>,
) {
  const caches = z.record(z.string(), schema.nullable());
  return (await ask(access, 'caches/geocaches', { cache_codes: code, ...params }, caches))[code];
}

/**
 * A bare day keeps its date in the portal's zone, where it means midnight. The portal refuses an
 * attendance before the event began, so on the event's day its starting time is sent.
 */
async function timeOf(access: Access, log: LogSubmission): Promise<string> {
  if (!isAttendance(log)) return log.date;
  const schema = z.object({ date_hidden: z.string() });
  const event = await askCache(access, log.cacheCode, { fields: 'date_hidden' }, schema);
  return event?.date_hidden.startsWith(log.date) ? event.date_hidden : log.date;
}

async function submitEntry(access: Access, log: LogSubmission): Promise<LogOutcome> {
  const params = {
    cache_code: log.cacheCode,
    logtype: portalType(log),
    comment: log.text,
    comment_format: 'plaintext',
    when: await timeOf(access, log),
    langpref: 'en',
    ...(log.rating !== null && { rating: String(log.rating) }),
    ...(log.recommend && { recommend: 'true' }),
    ...(log.password && { password: log.password }),
  };
  const response = await ask(access, 'logs/submit', params, submitResponse);
  if (response.success) {
    const warning = IGNORED_PARAMETER_WARNING.exec(response.message)?.[0];
    return { accepted: true, portalLogId: response.log_uuid, ...(warning && { warning }) };
  }

  const rejection = createRejection(response.message);
  // The portal does not trim passwords, and phone keyboards add a space after a word.
  if (
    log.password &&
    log.password !== log.password.trim() &&
    rejection.rejectedField === 'password'
  ) {
    return submitEntry(access, { ...log, password: log.password.trim() });
  }
  return rejection;
}

/** A portal database without 4-byte UTF-8 stores each emoji as one or four question marks. */
function isStoredFormOf(storedText: string, submittedText: string): boolean {
  const removeWhitespace = (text: string) => text.replace(/\s/g, '');
  const segments = submittedText.split(EMOJI);
  const candidates = [submittedText, segments.join('?'), segments.join('????')];
  return candidates.map(removeWhitespace).includes(removeWhitespace(storedText));
}

async function findDuplicateLog(access: Access, accountId: string, log: LogSubmission) {
  const params = {
    fields: 'latest_logs',
    lpc: 'all',
    user_logs_only: 'true',
    log_fields: Object.keys(storedLog.shape).join('|'),
  };
  const schema = z.object({ latest_logs: z.array(storedLog) });
  const stored = (await askCache(access, log.cacheCode, params, schema))?.latest_logs.find(
    (entry) =>
      entry.user.uuid === accountId &&
      entry.date === log.date &&
      entry.type === portalType(log) &&
      isStoredFormOf(plainText(entry.comment, siteUrl()).text, log.text),
  );
  return stored && ({ accepted: true, portalLogId: stored.uuid } satisfies LogOutcome);
}

/**
 * Some portals' databases cannot hold emoji. One kind stores question marks, and then does not
 * know a second sending for a duplicate. The other fails every time with an error 500.
 */
async function postWithEmoji(access: Access, accountId: string, log: LogSubmission) {
  const earlier = await findDuplicateLog(access, accountId, log);
  if (earlier) return earlier;
  try {
    return await submitEntry(access, log);
  } catch (error) {
    if (!failedWith(error, 'portalFault')) throw error;
    return (
      (await findDuplicateLog(access, accountId, log)) ??
      createRejection(
        'The portal could not store this log. It may not take emoji: try without them.',
      )
    );
  }
}

export async function postLog(
  access: Access,
  accountId: string,
  log: LogSubmission,
): Promise<LogOutcome> {
  try {
    return await (EMOJI.test(log.text)
      ? postWithEmoji(access, accountId, log)
      : submitEntry(access, log));
  } catch (error) {
    if (failedWith(error, 'cacheGone')) return createRejection(error.message);
    throw error;
  }
}
