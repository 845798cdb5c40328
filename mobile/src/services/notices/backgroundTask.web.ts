/** A closed page runs nothing. */
export const enableBackgroundTask = (): Promise<void> => Promise.resolve();

export const hasBackgroundTask = (): Promise<boolean> => Promise.resolve(false);
