import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'betokef.sync';
/** iOS restarts the wait at each launch, so twelve hours gives about one run a day. */
const MINIMUM_INTERVAL_MINUTES = 720;

/**
 * Call it at module scope of the entry file: the system may start the app for the task alone, and
 * unregisters a task that it finds undefined. `sync` says whether it fully succeeded.
 */
export function startBackgroundSync(sync: () => Promise<boolean>): Promise<void> {
  defineTask(TASK_NAME, async () =>
    (await sync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
