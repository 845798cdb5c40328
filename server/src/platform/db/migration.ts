import { sql } from 'kysely';
import type { Engine } from './engine';
import { pagesOf } from './pages-of';
import { untyped, type AnyDb, type AnyRow, type Db } from './tables';

/** What a migration may do, alike on both engines. No deletion cascades from a table that is rebuilt. */
export interface Changes {
  db: AnyDb;
  run(...statements: string[]): Promise<void>;
  /**
   * Gives a table a new definition, which SQLite cannot do in place. `select` makes its rows from the old ones, in the
   * new order of columns. Its indexes and the references to it stay, so drop first any index that no longer fits.
   */
  rebuild(table: string, definition: string, select: string): Promise<void>;
  /** Sets, on each row, the columns that `change` returns for it. */
  rewrite<Stored>(
    table: string,
    key: readonly (keyof Stored & string)[],
    change: (row: Stored) => AnyRow | undefined | Promise<AnyRow | undefined>,
  ): Promise<void>;
}

/** A released one never changes, so it imports no rule, table type or constant that a later release could change. */
export type Migration = (changes: Changes) => Promise<void>;

export function changesOn(engine: Engine, transaction: Db): Changes {
  const db = untyped(transaction);
  const run: Changes['run'] = async (...statements) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  };
  return {
    db,
    run,
    async rebuild(table, definition, select) {
      const { detach, attach } = await engine.tiesOf(transaction, table);
      await run(
        ...detach,
        `create table rebuilt (${definition})`,
        `insert into rebuilt select ${select} from "${table}"`,
        `drop table "${table}"`,
        `alter table rebuilt rename to "${table}"`,
        ...attach,
      );
    },
    async rewrite(table, key, change) {
      for await (const rows of pagesOf(db, table, key)) {
        for (const row of rows) {
          const changed = await change(row as Parameters<typeof change>[0]);
          if (!changed) continue;
          const itsKey = Object.fromEntries(key.map((column) => [column, row[column]]));
          await db
            .updateTable(table)
            .set(changed)
            .where(({ and }) => and(itsKey))
            .execute();
        }
      }
    },
  };
}
