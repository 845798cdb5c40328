import type { Compilable, CompiledQuery } from 'kysely';
import { perEngine } from './per-engine';
import type { Db } from './tables';

type Argument = string | number | boolean | undefined | readonly string[];
type Arguments = Readonly<Record<string, Argument>>;

/** Stands for an argument, or for one item of a list, while the query is built. */
class Slot {
  constructor(
    private readonly name: string,
    private readonly position = 0,
  ) {}

  valueIn(given: Arguments): Argument {
    const value = given[this.name];
    return typeof value === 'object' ? (value[this.position] ?? value[0]) : value;
  }
}

/** A list is padded with repeats to a power of two, so that a few statements serve every length. */
const paddedLength = ({ length }: readonly string[]): number => 2 ** Math.ceil(Math.log2(length));

function slotsFor(name: string, value: Argument): unknown {
  if (value === undefined || typeof value === 'boolean') return value;
  if (typeof value !== 'object') return new Slot(name);
  return Array.from({ length: paddedLength(value) }, (_, position) => new Slot(name, position));
}

/**
 * A query that is built once, since building one costs more than running it. `build` is given stand-ins: it may pass an
 * argument on as a value, and branch on a boolean or on one that is undefined, but never look into one. A list is for
 * `in`, and an empty one finds nothing. Write a limit or an attempt's state with `sql.lit`: either can change SQLite's
 * plan, so given one as a parameter it plans the statement again on every run.
 */
export function prepared<Given extends Arguments, Found>(
  build: (db: Db, given: Given) => Compilable<Found>,
): (db: Db, given: Given) => Promise<Found[]> {
  const builtFor = perEngine(() => new Map<string, CompiledQuery<Found>>());
  return async (db, given) => {
    let shape = '';
    for (const name in given) {
      const value: Argument = given[name];
      if (typeof value === 'object' && value.length === 0) return [];
      if (value === undefined) continue;
      shape += `${name} ${typeof value === 'object' ? paddedLength(value) : typeof value === 'boolean' ? value : ''},`;
    }
    const byShape = builtFor(db);
    let query = byShape.get(shape);
    if (!query) {
      const slots = Object.entries(given).map(([name, value]) => [name, slotsFor(name, value)]);
      query = build(db, Object.fromEntries(slots)).compile();
      byShape.set(shape, query);
    }
    const parameters = query.parameters.map((each) => (each instanceof Slot ? each.valueIn(given) : each));
    return (await db.executeQuery<Found>({ ...query, parameters })).rows;
  };
}
