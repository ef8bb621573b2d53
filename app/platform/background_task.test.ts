import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {registerBackgroundTask} from './background_task';

jest.mock('@utils/logger');
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: {Success: 1, Failed: 2},
    registerTaskAsync: jest.fn(async () => undefined),
}));

describe('registerBackgroundTask', () => {
    it('should schedule the defined task every 15 minutes', () => {
        registerBackgroundTask(jest.fn());

        expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {minimumInterval: 15});
    });

    it.each([
        ['Success', () => Promise.resolve()],
        ['Failed', () => Promise.reject(new Error('the device is locked'))],
    ])('should report %s to the system', async (resultName, runTask) => {
        registerBackgroundTask(runTask);
        const [, executeTask] = defineTask.mock.lastCall;

        expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
    });
});
