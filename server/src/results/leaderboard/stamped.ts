import { LRUCache } from 'lru-cache';

export type Stamped<Value> = (key: string, stamp: string, work: () => Promise<Value>) => Promise<Value>;

/**
 * Remembers each key's value for as long as its stamp stays the same. Calls that arrive while it is being worked out
 * share that work, and a failure is not kept. The caller reads the stamp first, so a value is never older than its stamp.
 */
export function stamped<Value>(mostKept: number): Stamped<Value> {
  const kept = new LRUCache<string, { stamp: string; value: Promise<Value> }>({ max: mostKept });
  return (key, stamp, work) => {
    const known = kept.get(key);
    if (known?.stamp === stamp) return known.value;
    const value = work();
    kept.set(key, { stamp, value });
    value.catch(() => kept.delete(key));
    return value;
  };
}
