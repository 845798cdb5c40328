import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECOND } from '@tracker/core/rules/time';
import nodemailer from 'nodemailer';
import type { Config } from '../../platform/config';
import type { Message } from './messages';

const TIMEOUTS = { connectionTimeout: 10 * SECOND, greetingTimeout: 10 * SECOND, socketTimeout: 20 * SECOND };
const SIGN_IN_REQUIRED = 530;

export const outboxDir = (dataDir: string): string => join(dataDir, 'outbox');

/** Part of a file's name, so that one parent's mail is found without reading everyone's. */
const mailboxTag = (email: string): string => hash('sha256', email, 'hex').slice(0, 16);

/** Plain text, not MIME, whose line wrapping would break a link that a person has to copy. */
async function writeToOutbox(
  dataDir: string,
  to: string,
  { subject, text, headers }: Message,
  now: number,
): Promise<void> {
  const folder = outboxDir(dataDir);
  const file = join(folder, `${now}-${mailboxTag(to)}-${randomUUID()}`);
  const head = Object.entries({ To: to, Subject: subject, ...headers }).map(([name, value]) => `${name}: ${value}\n`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(`${file}.part`, `${head.join('')}\n${text}`, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.txt`);
}

export async function discardOutboxMail(dataDir: string, parents: readonly { email: string }[]): Promise<void> {
  const folder = outboxDir(dataDir);
  if (parents.length === 0 || !existsSync(folder)) return;
  const tags = new Set(parents.map(({ email }) => mailboxTag(email)));
  for (const file of await readdir(folder)) {
    if (tags.has(file.split('-')[1] ?? '')) await rm(join(folder, file), { force: true });
  }
}

/** The mail server will never take this mail. A refused password or sender is a setting, which someone may yet mend. */
export function isRefusedForGood(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return responseCode >= 500 && responseCode !== SIGN_IN_REQUIRED && (command === 'RCPT TO' || command === 'DATA');
}

export async function deliver(config: Config, to: string, message: Message, now: number): Promise<void> {
  if (!config.smtpUrl) return writeToOutbox(config.dataDir, to, message, now);
  // Ours are plain ASCII, and folding or encoding one would break the address in it.
  const headers = Object.fromEntries(
    Object.entries(message.headers ?? {}).map(([name, value]) => [name, { prepared: true, value }]),
  );
  await nodemailer
    .createTransport({ url: config.smtpUrl, ...TIMEOUTS })
    .sendMail({ from: config.mailFrom, to, ...message, headers });
}
