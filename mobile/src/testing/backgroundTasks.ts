// A stand-in for expo-task-manager and expo-background-task that follows TaskManager.ts and BackgroundTask.ts.

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };

const defined = new Map();

/** Expo Go and a simulator are restricted. `registered` holds each task's options, and outlives the app's process. */
export const scheduler = { restricted: false, registered: new Map() };
export const resetScheduler = () => void Object.assign(scheduler, { restricted: false, registered: new Map() });

export const defineTask = (name, executor) => void defined.set(name, executor);

export const getStatusAsync = async () => BackgroundTaskStatus[scheduler.restricted ? 'Restricted' : 'Available'];

export async function registerTaskAsync(name, options = {}) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
  if (!scheduler.restricted && !scheduler.registered.has(name)) scheduler.registered.set(name, options);
}

/** Runs each registered task, as the system does when it chooses to, and gives their results. */
export const runBackgroundTasks = () =>
  Promise.all(
    [...scheduler.registered.keys()].map((taskName) =>
      defined.get(taskName)({ data: null, error: null, executionInfo: { eventId: 'event', taskName } }),
    ),
  );
