import pg from 'pg';

/** A list gives a statement for each of its lengths, so these bound what a connection keeps. */
const MOST_STATEMENTS = 400;
const MOST_PARAMETERS = 140;

const TIMED_OUT = 'Query read timeout';

/** Prepares the reads that a connection runs: planning a poll's join costs PostgreSQL more than running it. */
export class PreparingClient extends pg.Client {
  private readonly names = new Map<string, string>();

  override query = ((text: string, values?: unknown[]) => {
    const fits = this.names.size < MOST_STATEMENTS && (values?.length ?? 0) <= MOST_PARAMETERS;
    if (fits && text.startsWith('select') && !this.names.has(text)) this.names.set(text, `read${this.names.size}`);
    return super.query({ text, values, name: this.names.get(text) }).catch((error: Error) => {
      // The statement may yet run, in a transaction that the next user of this connection would then commit.
      if (error.message === TIMED_OUT) this.connection.stream.destroy();
      throw error;
    });
  }) as pg.Client['query'];
}
