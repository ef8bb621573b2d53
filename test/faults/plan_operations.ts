import {pickItem} from './random';

const SCAN_RATE = 0.1;
const EDITED_DOCUMENT_INTERVAL = 10;

/** Returns the types of one document's operations: comments and supplements, one decision, and perhaps a comment. */
function planDocumentTypes(random) {
    const leadingTypes = Array.from({length: pickItem([1, 2, 3, 4, 5], random)}, () => (
        pickItem(['comment', 'supplement'], random)
    ));
    const decision = pickItem(['approve', 'approve', 'reject'], random);
    return [...leadingTypes, decision, ...pickItem([[], ['comment']], random)];
}

function planDocument(documentIndex, random) {
    const types = planDocumentTypes(random);
    const actionIndexes = [...types.keys()].filter((index) => types[index] !== 'comment');
    const editIndex = documentIndex % EDITED_DOCUMENT_INTERVAL === 0 ? pickItem(actionIndexes, random) : undefined;
    return types.map((type, index) => ({type, documentIndex, isPrecededByEdit: index === editIndex}));
}

/**
 * Returns `operationCount` operations that interleave four documents at a time. A second user edits every tenth
 * document before one of its task actions. `marker` is the text that identifies an operation on the server.
 */
export function planOperations(operationCount, random) {
    const queues = [[], [], [], []];
    let documentCount = 0;

    function takeOperation() {
        const queue = pickItem(queues, random);
        if (queue.length === 0) {
            queue.push(...planDocument(documentCount++, random));
        }
        return queue.shift();
    }

    const operations = Array.from({length: operationCount}, (_value, index) => ({
        ...(random() < SCAN_RATE ? {type: 'scan'} : takeOperation()),
        marker: `Operation ${index}`,
    }));
    return {operations, documentCount};
}
