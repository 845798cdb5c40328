import { DAY, MINUTE, SECOND } from '@tracker/core/rules/time';
import type { Write } from '../../platform/db/store';
import type { Db } from '../../platform/db/tables';
import type { Services } from '../../platform/services';
import { deliver, isRefusedForGood } from './deliver';
import type { Message } from './messages';

const AT_ONCE = 10;
const GIVE_UP_AFTER = DAY;
/** Longer than a send may take, so that another server does not send the same mail meanwhile. */
const LEASE = 2 * MINUTE;
const retryDelay = (tries: number): number => Math.min(5 * SECOND * 2 ** tries, 10 * MINUTE);

interface Waiting {
  email: string;
  createdAt: number;
  tries: number;
}

/** Rows that stand for mail to be sent. Each queue is drained by a job of its own, so that none delays another. */
export interface MailQueue<Item extends Waiting> {
  listDue(db: Db, now: number, limit: number): Promise<Item[]>;
  /** Undefined if it should no longer be sent. */
  compose(write: Write, item: Item, publicUrl: string): Promise<Message | undefined>;
  postpone(write: Write, item: Item, next: { dueAt: number; tries: number }): Promise<unknown>;
  remove(write: Write, item: Item): Promise<unknown>;
}

export async function drainMail<Item extends Waiting>(
  { store, clock, config }: Services,
  queue: MailQueue<Item>,
): Promise<void> {
  const postpone = (write: Write, item: Item, wait: number): Promise<unknown> =>
    queue.postpone(write, item, { dueAt: write.now + wait, tries: item.tries + 1 });

  async function claimDue(write: Write): Promise<[Item, Message][]> {
    const claimed: [Item, Message][] = [];
    for (const item of await queue.listDue(write.db, write.now, AT_ONCE)) {
      const message =
        write.now - item.createdAt < GIVE_UP_AFTER && (await queue.compose(write, item, config.publicUrl));
      await (message ? postpone(write, item, LEASE) : queue.remove(write, item));
      if (message) claimed.push([item, message]);
    }
    return claimed;
  }

  async function send([item, message]: [Item, Message]): Promise<void> {
    try {
      await deliver(config, item.email, message, clock());
    } catch (error) {
      const isFinal = isRefusedForGood(error);
      await store.write((write) =>
        isFinal ? queue.remove(write, item) : postpone(write, item, retryDelay(item.tries)),
      );
      // A mail server's own words often quote the address, which stays out of the log.
      const { code, responseCode } = error as { code?: string; responseCode?: number };
      if (isFinal) throw new Error(`The mail server refused a mail for good (${responseCode}); it will not be retried`);
      throw new Error(`Mail could not be sent and will be retried (${responseCode ?? code}); check SMTP_URL`);
    }
    await store.write((write) => queue.remove(write, item));
  }

  while ((await queue.listDue(store.db, clock(), 1)).length > 0) {
    const outcomes = await Promise.allSettled((await store.write(claimDue)).map(send));
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }
}
