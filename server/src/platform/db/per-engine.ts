import type { Db } from './tables';

/** Gives each open database its own value, which its transactions share. */
export function perEngine<Value>(create: () => Value): (db: Db) => Value {
  const values = new WeakMap<object, Value>();
  return (db) => {
    const { adapter } = db.getExecutor();
    const value = values.get(adapter) ?? create();
    values.set(adapter, value);
    return value;
  };
}
