import type {AppDispatch, RootState, StartListening, ThunkExtra} from '@store/create_store';

/** What a manager receives. A manager returns the function that releases its timers and subscriptions. */
export type ManagerContext = ThunkExtra & {
    dispatch: AppDispatch;
    getState: () => RootState;
    startListening: StartListening;
};
