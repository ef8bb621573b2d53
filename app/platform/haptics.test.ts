import {impactAsync, notificationAsync} from 'expo-haptics';

import {playHapticFeedback} from './haptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    impactAsync: jest.fn(async () => undefined),
    notificationAsync: jest.fn(async () => undefined),
}));

describe('playHapticFeedback', () => {
    it.each([
        ['selection', 'light', impactAsync],
        ['capture', 'medium', impactAsync],
        ['decision', 'success', notificationAsync],
    ])('should play a %s as the %s effect', (event, expectedEffect, playEffect) => {
        playHapticFeedback(event);

        expect(playEffect).toHaveBeenLastCalledWith(expectedEffect);
    });
});
