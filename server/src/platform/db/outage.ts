/** Codes by which SQLite, PostgreSQL and the network say "not now". */
const OUT_OF_SPACE = /^(SQLITE_FULL|53100)$/;
const UNAVAILABLE = /^(SQLITE_(BUSY|IOERR|CANTOPEN)|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|08|53|57P)/;
/** `pg` gives no code for these. */
const CONNECTION_LOST =
  /^Connection terminated|not queryable$|^timeout exceeded when trying to connect|^Query read timeout/;

/** Why the database cannot be used just now, or undefined for an error that has another cause. */
export function outageOf(error: unknown): 'full' | 'unavailable' | undefined {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (OUT_OF_SPACE.test(code)) return 'full';
  return UNAVAILABLE.test(code) || CONNECTION_LOST.test(message) ? 'unavailable' : undefined;
}
