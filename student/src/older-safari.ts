// What this page uses and Safari 15.0 lacks. The build lowers newer syntax, but adds no methods.

function supply(owner: object, methods: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(methods))
    if (!(name in owner)) Object.defineProperty(owner, name, { value, writable: true, configurable: true });
}

supply(Array.prototype, {
  at(this: unknown[], position: number) {
    return this[position < 0 ? this.length + position : position];
  },
  findLast(this: unknown[], test: (item: unknown, position: number) => boolean) {
    return this.filter(test).pop();
  },
  findLastIndex(this: unknown[], test: (item: unknown, position: number) => boolean) {
    return this.map(test).map(Boolean).lastIndexOf(true);
  },
});

supply(AbortSignal.prototype, {
  throwIfAborted(this: AbortSignal) {
    if (this.aborted) throw new DOMException('The signal was aborted.', 'AbortError');
  },
});

supply(AbortSignal, {
  timeout(milliseconds: number) {
    const timer = new AbortController();
    setTimeout(() => timer.abort(), milliseconds);
    return timer.signal;
  },
});

export {};
