import { BackgroundTaskResult, BackgroundTaskStatus, getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { readTokens } from '../tokens';
import { planReminders } from './plannedReminders';
import { collectNotices } from './pushGateway';

const TASK = 'collect-notices';

// The system may start the app with no screen, so the app's entry file imports this module.
defineTask(TASK, async () => {
  if (!readTokens()) return BackgroundTaskResult.Success;
  try {
    await collectNotices();
    await planReminders();
    return BackgroundTaskResult.Success;
  } catch {
    return BackgroundTaskResult.Failed;
  }
});

/** The system decides when it runs: every 15 minutes at best. */
export const enableBackgroundTask = (): Promise<void> => registerTaskAsync(TASK, { minimumInterval: 15 });

/** False in Expo Go and on a simulator. */
export const hasBackgroundTask = async (): Promise<boolean> =>
  (await getStatusAsync()) === BackgroundTaskStatus.Available;
