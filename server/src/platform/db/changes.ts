import { LRUCache } from 'lru-cache';

/**
 * What a write says that it changed, and what a held poll waits on. A child's topic covers their attempts, except for
 * the events of a paper that stays open, which have `sitting` and the child's id.
 */
export type Topic = `${'child' | 'sitting' | 'parent' | 'class'}/${string}`;

/** Far more topics than can change during one read. */
const REMEMBERED = 20_000;

/** Wakes the polls in this process. */
export class Changes {
  /** Rises with every announcement. Note it before a read, and give it to `watch` afterwards. */
  tick = 0;
  private readonly changedAt = new LRUCache<string, number>({ max: REMEMBERED });
  private readonly listeners = new Map<string, Set<() => void>>();

  announce(topics: Iterable<string>): void {
    this.tick += 1;
    for (const topic of topics) {
      this.changedAt.set(topic, this.tick);
      for (const listener of this.listeners.get(topic) ?? []) listener();
    }
  }

  /** For when announcements may have been missed. */
  announceAll(): void {
    this.announce([...this.listeners.keys()]);
  }

  /** Calls `listener` when a topic changes, or at once if one has since tick `since`. Returns how to stop. */
  watch(topics: readonly Topic[], listener: () => void, since = this.tick): () => void {
    for (const topic of topics) this.listeners.set(topic, (this.listeners.get(topic) ?? new Set()).add(listener));
    if (topics.some((topic) => (this.changedAt.peek(topic) ?? 0) > since)) listener();
    return () => {
      for (const topic of topics) {
        const listeners = this.listeners.get(topic);
        if (listeners?.delete(listener) && listeners.size === 0) this.listeners.delete(topic);
      }
    };
  }
}
