// Transitions and sheets update their state from timers that no test awaits, so those callbacks run inside `act`.
import {act} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

export function wrapInAct(callback) {
    return (...parameters) => act(() => {
        callback(...parameters);
    });
}

export function wrapAnimationsInAct() {
    const requestFrame = globalThis.requestAnimationFrame;
    globalThis.requestAnimationFrame = (callback) => requestFrame(wrapInAct(callback));

    NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation((_id, _nodeTag, _config, onEnd) => {
        requestAnimationFrame(() => onEnd({finished: true}));
    });
}
