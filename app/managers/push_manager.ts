import {isAnyOf} from '@reduxjs/toolkit';

import {presentNotification} from '@actions/local/notifications';
import {pollNotifications, recordMissedNotifications} from '@actions/remote/notifications';
import {getOutdatedTags, type CacheTags} from '@actions/websocket/get_outdated_tags';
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

/** Messages within this time share one refetch. A bulk action sends one or more messages per document. */
const INVALIDATION_DELAY_MS = 300;

/** Keeps the gateway registered while a user is signed in, and applies its messages. */
export function startPushManager({client, services, dispatch, getState, startListening}: ManagerContext) {
    const gateway = services.pushGateway ?? createPushGateway(client, services.openWebSocket);
    const outdatedTags: CacheTags = [];
    let invalidationTimer: ReturnType<typeof setTimeout> | undefined;

    function scheduleInvalidation(tags: CacheTags) {
        outdatedTags.push(...tags);
        invalidationTimer ??= setTimeout(() => {
            invalidationTimer = undefined;
            dispatch(api.util.invalidateTags(outdatedTags.splice(0)));
        }, INVALIDATION_DELAY_MS);
    }

    async function applyMessage(message: PushMessage) {
        scheduleInvalidation(getOutdatedTags(message));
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
        clearTimeout(invalidationTimer);
        gateway.unregister();
    };
}
