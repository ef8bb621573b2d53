import {impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType} from 'expo-haptics';

import {logError} from '@utils/logger';

import type {HapticEvent} from '@typings/platform/haptics';

const EFFECTS_BY_EVENT = {
    selection: () => impactAsync(ImpactFeedbackStyle.Light),
    capture: () => impactAsync(ImpactFeedbackStyle.Medium),
    decision: () => notificationAsync(NotificationFeedbackType.Success),
};

export function playHapticFeedback(event: HapticEvent) {
    EFFECTS_BY_EVENT[event]().catch((cause) => logError(`haptic feedback for ${event} failed`, cause));
}
