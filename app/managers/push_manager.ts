import {isAnyOf} from '@reduxjs/toolkit';

import {presentNotification} from '@actions/local/notifications';
import {pollNotifications, recordMissedNotifications} from '@actions/remote/notifications';
import {getOutdatedTags, type CacheTag} from '@actions/websocket/get_outdated_tags';
import {api} from '@client/rest/api';
import {createPushGateway} from '@client/websocket/push_gateway';
import {selectIsForeground, selectIsOnline} from '@selectors/device';
import {selectCurrentUser} from '@selectors/session';
import {connectivityChanged, foregroundChanged} from '@store/device';
import {sessionEnded, sessionStarted} from '@store/session';
import {settingsChanged} from '@store/settings';
import {logError} from '@utils/logger';

import type {ManagerContext} from './manager';
import type {PushMessage} from '@typings/platform/notifications';

const INVALIDATION_DELAY_MS = 300;

/** Counts cost the server a search per filter, and every change to any readable document makes them outdated. */
const FILTER_INVALIDATION_DELAY_MS = 3000;

/** Collects tags for `delayMs`, so that a burst of messages, as from a bulk action, causes one refetch. */
function createInvalidationBatch(dispatch: ManagerContext['dispatch'], delayMs: number) {
    const tags: CacheTag[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;

    return {
        addTag(tag: CacheTag) {
            if (tags.length === 0) {
                timer = setTimeout(() => dispatch(api.util.invalidateTags(tags.splice(0))), delayMs);
            }
            tags.push(tag);
        },
        cancelTimer: () => clearTimeout(timer),
    };
}

/** Keeps the gateway registered while a user is signed in, and applies its messages. */
export function startPushManager({client, services, dispatch, getState, startListening}: ManagerContext) {
    const gateway = services.pushGateway ?? createPushGateway(client, services.openWebSocket);
    const mainBatch = createInvalidationBatch(dispatch, INVALIDATION_DELAY_MS);
    const filterBatch = createInvalidationBatch(dispatch, FILTER_INVALIDATION_DELAY_MS);

    async function applyMessage(message: PushMessage) {
        for (const tag of getOutdatedTags(message)) {
            const batch = tag === 'Filters' ? filterBatch : mainBatch;
            batch.addTag(tag);
        }
        if (message.type === 'notification_created') {
            await dispatch(presentNotification(message.notification));
        } else if (message.type === 'connected') {
            await dispatch(selectIsForeground(getState()) ? recordMissedNotifications() : pollNotifications());
        }
    }

    // A suspension or a network change can leave a dead socket that looks open, so both restart the gateway.
    function registerGateway() {
        const state = getState();
        if (selectCurrentUser(state) && selectIsOnline(state) && selectIsForeground(state)) {
            const installationId = state.settings.installationId ?? services.generateId();
            dispatch(settingsChanged({installationId}));
            gateway.register(installationId);
        }
    }

    startListening({matcher: isAnyOf(sessionStarted, connectivityChanged, foregroundChanged), effect: registerGateway});
    startListening({actionCreator: sessionEnded, effect: () => gateway.unregister()});
    const removeMessageListener = gateway.onMessage((message) => {
        applyMessage(message).catch((cause) => logError(`applying a ${message.type} message failed`, cause));
    });

    return () => {
        removeMessageListener();
        mainBatch.cancelTimer();
        filterBatch.cancelTimer();
        gateway.unregister();
    };
}
