import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { originOf } from './addresses';
import { newSecret } from './secrets';

export interface Storage {
  dataDir: string;
  databaseUrl: string | undefined;
  /** The most connections on which PostgreSQL is read at once, if not the driver's ten. */
  readers?: number;
}

export interface Config extends Storage {
  host: string;
  port: number;
  /** With no trailing slash. */
  publicUrl: string;
  courseKey: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  /** How many reverse proxies stand in front, whose forwarded addresses are believed. */
  proxies: number;
  /** How many polls may be open at once. */
  maxPolls: number;
}

/** A fault that the person starting the server can mend; it is shown without a stack trace. */
export class StartupError extends Error {}

/** For a `catch` around work on disks and databases, whose faults are the operator's to mend. */
export const failWith =
  (what: string) =>
  (error: Error): never => {
    throw error instanceof StartupError ? error : new StartupError(`${what}: ${error.message}`);
  };

const PORT = 'must be a whole number from 1 to 65535';
const PROXIES = 'must be the number of proxies in front of the server, from 0 to 9';
const POLLS = 'must be a whole number above 0';

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT).int(PORT).min(1, PORT).max(65_535, PORT).default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address like https://tests.example.edu.au', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path: the server needs a whole origin')
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  COURSE_KEY: z
    .string()
    .regex(/^[!-~]{24,}$/, 'must be 24 or more ASCII characters, with no spaces')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an address like smtps://user:password@host' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TRUST_PROXY: z.coerce.number(PROXIES).int(PROXIES).min(0, PROXIES).max(9, PROXIES).default(0),
  MAX_POLLS: z.coerce.number(POLLS).int(POLLS).min(1, POLLS).default(20_000),
});

export const courseKeyFile = (dataDir: string): string => join(dataDir, 'course-key');

/** Whether a start with these settings would generate a course key. */
export function lacksCourseKey(env: NodeJS.ProcessEnv): boolean {
  const { COURSE_KEY, DATA_DIR } = readSettings(env);
  return !COURSE_KEY && !existsSync(courseKeyFile(DATA_DIR));
}

/** Makes the folder, and returns the key that is kept there unless one is given. */
function prepareDataDir(dataDir: string, givenKey: string | undefined): string {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    if (givenKey) return givenKey;
    const file = courseKeyFile(dataDir);
    if (!existsSync(file)) writeFileSync(file, `${newSecret()}\n`, { mode: 0o600, flush: true });
    return readFileSync(file, 'utf8').trim();
  } catch (error) {
    return failWith('DATA_DIR cannot be used')(error as Error);
  }
}

function readSettings(env: NodeJS.ProcessEnv): z.output<typeof settings> {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new StartupError(parsed.error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'));
  }
  return parsed.data;
}

export function loadStorage(env: NodeJS.ProcessEnv): Storage {
  const { DATA_DIR, DATABASE_URL } = readSettings(env);
  return { dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL };
}

export function loadConfig(env: NodeJS.ProcessEnv): Config {
  const { HOST, PORT, PUBLIC_URL, COURSE_KEY, SMTP_URL, MAIL_FROM, TRUST_PROXY, MAX_POLLS } = readSettings(env);
  const { dataDir, databaseUrl } = loadStorage(env);
  const courseKey = prepareDataDir(dataDir, COURSE_KEY);
  if (!settings.shape.COURSE_KEY.safeParse(courseKey).success) {
    throw new StartupError(`COURSE_KEY in ${courseKeyFile(dataDir)} is damaged: delete the file to get a new key`);
  }
  const address = URL.parse(PUBLIC_URL ?? originOf(HOST, PORT));
  if (!address) throw new StartupError('HOST must be an IP address or a host name');
  return {
    host: HOST,
    port: PORT,
    publicUrl: address.origin,
    dataDir,
    databaseUrl,
    courseKey,
    smtpUrl: SMTP_URL,
    mailFrom: MAIL_FROM ?? `Test Tracker <no-reply@${address.hostname}>`,
    proxies: TRUST_PROXY,
    maxPolls: MAX_POLLS,
  };
}
