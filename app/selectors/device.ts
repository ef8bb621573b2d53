import type {RootState} from '@store/create_store';

export const selectIsOnline = (state: RootState) => state.device.isOnline;
export const selectDisconnectCount = (state: RootState) => state.device.disconnectCount;
export const selectIsForeground = (state: RootState) => state.device.isForeground;
