import type { AttemptReply, EventBody } from '@tracker/core/contract/attempts';
import type { ErrorReply } from '@tracker/core/contract/common';
import type {
  CodeReply,
  Pulse,
  PulseQuery,
  Sheet,
  StartReply,
  WholePaper,
  WorkReply,
} from '@tracker/core/contract/student';
import { SECOND } from '@tracker/core/rules/time';

const TIMEOUT = 15 * SECOND;
/** A whole class fetches its paper at once, over one Wi-Fi network. */
const DOWNLOAD_TIMEOUT = 60 * SECOND;
/** Past its wait. A pulse on a dead connection is replaced before the server calls this page lost. */
const PULSE_TIMEOUT = 7 * SECOND;
/** Browsers finish a request after its page has closed only if the body is under 64 kB. */
const KEEPALIVE_CHARACTERS = 15_000;
const TOO_BUSY = 429;

/** The server's "no". Any other failure may pass, and is worth trying again. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The server's "not just now", with its reason. */
export class Busy extends Error {}

export const isMissing = (error: unknown): boolean => error instanceof Refused && error.status === 404;

/** The link or the attempt is gone, so no later call can succeed. */
export const isFinal = (error: unknown): boolean => error instanceof Refused && [401, 404].includes(error.status);

interface Call {
  payload?: object;
  timeout?: number;
  signal?: AbortSignal;
}

/** As `AbortSignal.any`, which iPads before 17.4 lack. */
function firstOf(...signals: (AbortSignal | undefined)[]): AbortSignal {
  const first = new AbortController();
  for (const signal of signals) signal?.addEventListener('abort', () => first.abort());
  return first.signal;
}

function imageUri(image: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    // A Wi-Fi network's sign-in page must not be kept as a picture.
    if (!image.type.startsWith('image/')) throw new Error('The server did not answer.');
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(image);
  });
}

async function failureOf(reply: Response): Promise<Error> {
  const { error }: ErrorReply = await reply.json();
  if (reply.status === TOO_BUSY) return new Busy(error.message);
  return reply.status >= 500 ? new Error(error.message) : new Refused(reply.status, error.code, error.message);
}

export async function redeemCode(origin: string, code: string): Promise<CodeReply> {
  const reply = await fetch(`${origin}/student/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code }),
    signal: AbortSignal.timeout(TIMEOUT),
  });
  if (!reply.ok) throw await failureOf(reply);
  return reply.json();
}

export interface Api {
  /** With a trial's id, only that trial. */
  work(trialId?: string): Promise<WorkReply>;
  start(assignmentId: string): Promise<StartReply>;
  sheet(attemptId: string): Promise<Sheet>;
  pulse(attemptId: string, query: PulseQuery, signal?: AbortSignal): Promise<Pulse>;
  paper(attemptId: string): Promise<WholePaper>;
  /** Takes an address from the paper, and gives a `data:` URI. */
  image(address: string): Promise<string>;
  sendEvents(attemptId: string, events: EventBody[]): Promise<AttemptReply>;
  reminderShown(reminderId: string): Promise<void>;
}

export function createApi(origin: string, token: string, onUnauthorised: () => void): Api {
  const page = Math.random().toString(36).slice(2);

  async function request(address: string, { payload, timeout = TIMEOUT, signal }: Call = {}): Promise<Response> {
    const body = payload && JSON.stringify(payload);
    const reply = await fetch(origin + address, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
      body,
      keepalive: body !== undefined && body.length < KEEPALIVE_CHARACTERS,
      signal: firstOf(AbortSignal.timeout(timeout), signal),
    });
    if (reply.ok) return reply;
    const failure = await failureOf(reply);
    if (reply.status === 401) onUnauthorised();
    throw failure;
  }

  const call = async <Reply>(path: string, options?: Call): Promise<Reply> =>
    (await request(`/student${path}`, options)).json();

  return {
    work: (trial) => call(trial ? `/work?${new URLSearchParams({ trial })}` : '/work'),
    start: (assignmentId) => call('/attempts', { payload: { assignmentId } }),
    sheet: (attemptId) => call(`/attempts/${attemptId}`),
    pulse(attemptId, { wait, after = 0, reminder, cutOffAt }, signal) {
      const query = new URLSearchParams({
        wait: `${wait}`,
        page,
        after: `${after}`,
        ...(reminder && { reminder }),
        ...(cutOffAt && { cutOffAt }),
      });
      return call(`/attempts/${attemptId}/pulse?${query}`, { timeout: wait * SECOND + PULSE_TIMEOUT, signal });
    },
    paper: (attemptId) => call(`/attempts/${attemptId}/questions`, { timeout: DOWNLOAD_TIMEOUT }),
    image: async (address) => imageUri(await (await request(address, { timeout: DOWNLOAD_TIMEOUT })).blob()),
    sendEvents: (attemptId, events) => call(`/attempts/${attemptId}/events`, { payload: { events, page } }),
    reminderShown: (reminderId) => call(`/reminders/${reminderId}/delivered`, { payload: {} }),
  };
}
