import {useEffect} from 'react';

import {useServices} from '@context/services';
import {useAppDispatch, useAppSelector} from '@hooks/store';
import {useOpenLink} from '@hooks/use_open_link';
import {pendingLinkChanged} from '@store/notifications';

/** Stores each incoming link, also while no user is signed in. */
export function useLinkSubscription() {
    const dispatch = useAppDispatch();
    const {subscribeToLinks} = useServices();
    useEffect(() => subscribeToLinks((url) => dispatch(pendingLinkChanged(url))), [dispatch, subscribeToLinks]);
}

/** Opens the stored link. Call it from a screen that stays mounted while a user is signed in. */
export function usePendingLink() {
    const dispatch = useAppDispatch();
    const openLink = useOpenLink();
    const pendingLink = useAppSelector((state) => state.notifications.pendingLink);

    useEffect(() => {
        if (pendingLink) {
            dispatch(pendingLinkChanged(undefined));
            openLink(pendingLink);
        }
    }, [dispatch, openLink, pendingLink]);
}
