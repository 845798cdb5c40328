/** A closed page runs nothing. */
export const enableBackgroundTask = (): Promise<void> => Promise.resolve();
