import {randomUUID} from 'node:crypto';

function buildPost() {
    const author = {authorId: 'user-2', authorName: 'Taras Shevchuk'};
    return {id: randomUUID(), ...author, body: 'Please check clause 4.', createdAt: '2025-03-01T09:30:00.000Z'};
}

export function buildComment(overrides = {}) {
    return {...buildPost(), documentId: 'document-1', ...overrides};
}

export function buildMessage(overrides = {}) {
    return {...buildPost(), discussionId: 'discussion-1', ...overrides};
}

export function buildDiscussion(overrides = {}) {
    return {
        id: 'discussion-1',
        documentId: 'document-1',
        title: 'Penalty clause',
        visibility: 'private',
        participantIds: ['user-1', 'user-2'],
        participants: [{id: 'user-1', displayName: 'Olena Kovalenko'}, {id: 'user-2', displayName: 'Taras Shevchuk'}],
        messageCount: 0,
        createdAt: '2025-03-01T09:30:00.000Z',
        ...overrides,
    };
}
