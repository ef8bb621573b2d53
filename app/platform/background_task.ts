import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {logError} from '@utils/logger';

const TASK_NAME = 'paraph.sync';

/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry point loads: the system starts the task without mounting a view. */
export function registerBackgroundTask(runTask: () => Promise<void>) {
    defineTask(TASK_NAME, async () => {
        try {
            await runTask();
            return BackgroundTaskResult.Success;
        } catch (cause) {
            logError(`background task ${TASK_NAME} failed`, cause);
            return BackgroundTaskResult.Failed;
        }
    });
    registerTaskAsync(TASK_NAME, {minimumInterval: MINIMUM_INTERVAL_MINUTES}).catch((cause) => {
        logError(`registering background task ${TASK_NAME} failed`, cause);
    });
}
