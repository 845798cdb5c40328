import type { Store, Write } from './store';

class Undo<Result> extends Error {
  constructor(readonly result: Result) {
    super('A rehearsal is always undone');
  }
}

/** Runs an action and undoes it, so that a preview shows exactly what saving would do or refuse. */
export async function rehearse<Result>(store: Store, action: (write: Write) => Promise<Result>): Promise<Result> {
  try {
    return await store.write(async (write) => {
      throw new Undo(await action(write));
    });
  } catch (error) {
    if (error instanceof Undo) return error.result;
    throw error;
  }
}
