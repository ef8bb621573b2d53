export type HapticEvent = 'selection' | 'capture' | 'decision';
