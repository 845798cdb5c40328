import type { AttemptReply, EventBody } from '@tracker/core/contract/attempts';
import type { ErrorReply } from '@tracker/core/contract/common';
import type { Pulse, Sheet, StartReply, StudentQuestion, WorkReply } from '@tracker/core/contract/student';
import { SECOND } from '@tracker/core/rules/time';

const TIMEOUT = 15 * SECOND;
/** A question's images can run to megabytes. */
const QUESTION_TIMEOUT = 120 * SECOND;
/** Browsers finish a request after its page has closed only if the body is under 64 kB. */
const KEEPALIVE_CHARACTERS = 15_000;

/** The server's "no". Any other failure may pass, and is worth trying again. */
export class Refused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export interface Api {
  work(): Promise<WorkReply>;
  start(assignmentId: string): Promise<StartReply>;
  sheet(attemptId: string): Promise<Sheet>;
  pulse(attemptId: string): Promise<Pulse>;
  question(attemptId: string, index: number): Promise<StudentQuestion>;
  sendEvents(attemptId: string, events: EventBody[]): Promise<AttemptReply>;
  reminderShown(reminderId: string): Promise<void>;
}

export function createApi(origin: string, token: string, onUnauthorised: () => void): Api {
  async function call<Reply>(path: string, payload?: object, timeout = TIMEOUT): Promise<Reply> {
    const body = payload && JSON.stringify(payload);
    const reply = await fetch(`${origin}/student${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) },
      body,
      keepalive: body !== undefined && body.length < KEEPALIVE_CHARACTERS,
      signal: AbortSignal.timeout(timeout),
    });
    if (reply.ok) return reply.json();
    const { error }: ErrorReply = await reply.json();
    if (reply.status === 401) onUnauthorised();
    throw reply.status < 500 ? new Refused(error.code, error.message) : new Error(error.message);
  }

  return {
    work: () => call('/work'),
    start: (assignmentId) => call('/attempts', { assignmentId }),
    sheet: (attemptId) => call(`/attempts/${attemptId}`),
    pulse: (attemptId) => call(`/attempts/${attemptId}/pulse`),
    question: (attemptId, index) => call(`/attempts/${attemptId}/questions/${index}`, undefined, QUESTION_TIMEOUT),
    sendEvents: (attemptId, events) => call(`/attempts/${attemptId}/events`, { events }),
    reminderShown: (reminderId) => call(`/reminders/${reminderId}/delivered`, {}),
  };
}
