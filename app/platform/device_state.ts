import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void) {
    // The default reachability check polls a third-party host, and an intranet server needs no internet access.
    NetInfo.configure({reachabilityShouldRun: () => false});
    return NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
}

export function subscribeToForeground(listener: (isForeground: boolean) => void) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));

    // A background task starts the app without a change event.
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
}
