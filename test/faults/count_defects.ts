async function listAllItems(callApi, path, query = {}) {
    const {items, nextCursor} = await callApi('GET', `${path}?${new URLSearchParams(query)}`);
    return nextCursor ? [...items, ...await listAllItems(callApi, path, {...query, cursor: nextCursor})] : items;
}

/** Returns every document, comment and movement event on the server as `{marker, time, isAfterEdit}`. */
async function listServerRecords(callApi) {
    const records = [];
    for (const {id, title, createdAt} of await listAllItems(callApi, '/documents')) {
        const comments = await listAllItems(callApi, '/comments', {documentId: id});
        const {movementEvents} = await callApi('GET', `/documents/${id}`);
        const editIndex = movementEvents.findIndex((event) => event.action === 'updated');
        records.push(
            {marker: title, time: createdAt},
            ...comments.map((comment) => ({marker: comment.body, time: comment.createdAt})),
            ...movementEvents.map((event, index) => (
                {marker: event.note, time: event.at, isAfterEdit: editIndex !== -1 && index > editIndex}
            )),
        );
    }
    return records;
}

function isTaskAction({type}) {
    return type !== 'comment' && type !== 'scan';
}

function hasFailed(operation) {
    return operation.hasExhaustedAttempts || operation.hasConflict;
}

/** A failed comment delays nothing. A failed task action delays the later task actions, but no comment. */
function canOvertake(operation, earlier, earlierOperations) {
    if (!isTaskAction(earlier)) {
        return hasFailed(earlier);
    }
    const blockingActions = earlierOperations.slice(0, earlierOperations.indexOf(earlier) + 1).filter(isTaskAction);
    return !isTaskAction(operation) && blockingActions.some(hasFailed);
}

function isOutOfOrder(operation, index, operations) {
    const earlierOperations = operations.slice(0, index).filter(({document}) => document === operation.document);
    return operation.type !== 'scan' && earlierOperations.some((earlier) => (
        earlier.records[0]?.time > operation.records[0]?.time && !canOvertake(operation, earlier, earlierOperations)
    ));
}

function isAppliedToUnseenVersion({records, document, shownVersion}) {
    return records.some((record) => record.isAfterEdit) && shownVersion < document.editedVersion;
}

/** Compares the operations with what the server holds. Every count must be 0. */
export async function countDefects(callApi, operations, outboxItems) {
    const serverRecords = await listServerRecords(callApi);
    const outcomes = operations.map((operation) => ({
        ...operation,
        records: serverRecords.filter((record) => record.marker === operation.marker),
        isUnsent: outboxItems.some((item) => item.title === operation.marker),
    }));
    const countOutcomes = (predicate) => outcomes.filter(predicate).length;

    return {
        lost: countOutcomes(({records, isUnsent}) => records.length === 0 && !isUnsent),
        unsent: countOutcomes(({isUnsent}) => isUnsent),
        duplicated: countOutcomes(({records}) => records.length > 1),
        'out of order': countOutcomes(isOutOfOrder),
        'false conflicts': countOutcomes(({hasFalseConflict}) => hasFalseConflict),
        'decisions applied to a version that the user did not see': countOutcomes(isAppliedToUnseenVersion),
    };
}
