import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { htmlReply, send, textReply, type Reply } from '../http';
import { holdsAll, matches } from './match';
import type { Fault, Match, SeenRequest } from './protocol';
import { errorReply, OkapiError } from '../okapi/errors';

const SLOW_MS = 1000;
const APOLOGY = 'The portal broke down while answering.';

type Effect = (response: ServerResponse, work: () => Reply) => void;

const EFFECTS: Record<Fault['kind'], Effect> = {
  hang: () => undefined,
  slow: (response, work) => send(response, work()),
  error500: (response) =>
    send(response, errorReply(new OkapiError(500, ['internal_server_error'], APOLOGY))),
  plain500: (response) => send(response, textReply(APOLOGY, 500)),
  htmlPage: (response) =>
    send(response, htmlReply('<!doctype html><title>Maintenance</title><h1>Back soon</h1>')),
  cut: (response, work) => {
    const { status, headers, body } = work();
    const half = body.subarray(0, Math.floor(body.length / 2));
    response.writeHead(status, headers).write(half, () => response.destroy());
  },
  lostReply: (response, work) => {
    work();
    response.destroy();
  },
};

/** A wait that does not keep the process alive once the server has closed. */
export async function pause(ms: number): Promise<void> {
  if (ms > 0) await sleep(ms, undefined, { ref: false });
}

export async function inflict(fault: Fault, response: ServerResponse, work: () => Reply) {
  await pause(fault.delayMs ?? (fault.kind === 'slow' ? SLOW_MS : 0));
  EFFECTS[fault.kind](response, work);
}

export class Faults {
  private waiting: (Fault & { times: number; skip: number })[] = [];

  add({ times = 1, skip = 0, ...fault }: Fault): void {
    // JSON carries Infinity as null.
    this.waiting.push({ ...fault, times: times ?? Infinity, skip });
  }

  clear(match: Match = []): void {
    this.waiting = this.waiting.filter((fault) => !holdsAll(fault.match.join('\n'), match));
  }

  /** Uses up one strike of the oldest fault that is due for this request. */
  take(request: SeenRequest): Fault | undefined {
    for (const fault of this.waiting) {
      if (fault.times <= 0 || !matches(request, fault.match)) continue;
      if (fault.skip <= 0) {
        fault.times -= 1;
        return fault;
      }
      fault.skip -= 1;
    }
  }
}
