import {useState} from 'react';

import {useAppDispatch, useAppSelector} from '@hooks/store';
import {selectVersionAfterOwnWrites} from '@selectors/outbox';
import {changeAcknowledged} from '@store/acknowledgements';

import type {DocumentDetail} from '@typings/api';

export type ShownVersion = ReturnType<typeof useShownVersion>;

export type OpenedVersion = {version: number; eventCount: number};

/**
 * Tracks the version that a write carries: the one that the screen opened with, or that its restored draft was typed
 * on. Only the user's own writes and an explicit acknowledgement advance it. A refetch or a live update never does.
 */
export function useShownVersion(document: DocumentDetail, draftVersion?: OpenedVersion) {
    const dispatch = useAppDispatch();
    const current = {documentId: document.id, version: document.version, eventCount: document.movementEvents.length};
    const [opened] = useState<OpenedVersion>(draftVersion ?? current);
    const acknowledged = useAppSelector((state) => state.acknowledgements[document.id]);
    const shown = acknowledged && acknowledged.version > opened.version ? acknowledged : opened;
    const version = useAppSelector((state) => selectVersionAfterOwnWrites(state, document.id, shown.version));
    const ownEventCount = version - shown.version;

    return {
        version,
        openedVersion: shown,
        isOutdated: document.version > version,
        unseenEvents: document.movementEvents.slice(shown.eventCount + ownEventCount),
        acknowledgeChange: () => dispatch(changeAcknowledged(current)),
    };
}
