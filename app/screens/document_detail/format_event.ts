import {defineMessages} from '@i18n/define_messages';
import {formatFieldValue} from '@utils/format';

import type {DocumentChange, MovementEvent} from '@typings/api';
import type {IntlShape} from 'react-intl';

const titleMessages = defineMessages({
    created: {id: 'timeline.created', defaultMessage: 'Created'},
    approved: {id: 'timeline.approved', defaultMessage: 'Approved: {stageName}'},
    rejected: {id: 'timeline.rejected', defaultMessage: 'Rejected: {stageName}'},
    supplemented: {id: 'timeline.supplemented', defaultMessage: 'Supplemented'},
    forwarded: {id: 'timeline.forwarded_from', defaultMessage: 'Forwarded from {stageName}'},
    moved: {id: 'timeline.moved', defaultMessage: 'Moved'},
    updated: {id: 'timeline.updated', defaultMessage: 'Edited'},
    submitted: {id: 'timeline.submitted', defaultMessage: 'Submitted'},
    withdrawn: {id: 'timeline.withdrawn', defaultMessage: 'Withdrawn'},
    archived: {id: 'timeline.archived', defaultMessage: 'Archived'},
    restored: {id: 'timeline.restored', defaultMessage: 'Restored'},
    reassigned: {id: 'timeline.reassigned', defaultMessage: 'Reassigned'},
});

const changeMessages = defineMessages({
    title: {id: 'timeline.change.title', defaultMessage: 'Title: {oldValue} → {newValue}'},
    type: {id: 'timeline.change.type', defaultMessage: 'Type: {oldValue} → {newValue}'},
    field: {id: 'timeline.change.field', defaultMessage: '{label}: {oldValue} → {newValue}'},
    main_file: {id: 'timeline.change.main_file', defaultMessage: 'File replaced: {oldValue} → {newValue}'},
    attachment: {id: 'timeline.change.attachment', defaultMessage: 'Attached: {newValue}'},
});

const messages = defineMessages({
    noValue: {id: 'timeline.no_value', defaultMessage: 'not set'},
    folders: {id: 'timeline.folders', defaultMessage: 'Folder: {source} → {target}'},
    hiddenFolder: {id: 'timeline.hidden_folder', defaultMessage: 'another folder'},
    targetUser: {id: 'timeline.target_user', defaultMessage: 'To {targetUserName}'},
    targetStage: {id: 'timeline.target_stage', defaultMessage: 'To {targetUserName}, {targetStageName}'},
});

function formatChange(intl: IntlShape, change: DocumentChange) {
    const {label, dataType = 'text'} = change.field ?? {};
    const [oldValue, newValue] = [change.oldValue, change.newValue].map((value) => (
        value === null ? intl.formatMessage(messages.noValue) : formatFieldValue(intl, dataType, value)
    ));
    return intl.formatMessage(changeMessages[change.subject], {label, oldValue, newValue});
}

export function formatEventTitle(intl: IntlShape, {action, stageName}: MovementEvent) {
    return intl.formatMessage(titleMessages[action], {stageName});
}

/** Returns one line for each changed value, for the folders of a move and for the chosen assignee. */
export function formatEventDetails(intl: IntlShape, event: MovementEvent) {
    const {changes, sourceFolderName, targetFolderName, targetUserName, targetStageName} = event;
    const lines = changes.map((change) => formatChange(intl, change));

    if (sourceFolderName || targetFolderName) {
        const hiddenName = intl.formatMessage(messages.hiddenFolder);
        const names = {source: sourceFolderName ?? hiddenName, target: targetFolderName ?? hiddenName};
        lines.push(intl.formatMessage(messages.folders, names));
    }
    if (targetUserName) {
        const message = targetStageName ? messages.targetStage : messages.targetUser;
        lines.push(intl.formatMessage(message, {targetUserName, targetStageName}));
    }
    return lines;
}
