import {randomUUID} from 'node:crypto';

export function buildPage(items = [], nextCursor = null) {
    return {items, nextCursor};
}

export function buildUser(overrides = {}) {
    return {
        id: 'user-1',
        email: 'olena@example.test',
        displayName: 'Olena Kovalenko',
        departmentIds: ['department-1'],
        departmentNames: ['Procurement'],
        roles: ['member'],
        roleNames: ['Document clerk'],
        phone: null,
        language: 'en',
        notifyPrefs: {task: true, approval: true, comment: true, status: true},
        isAdministrator: false,
        envHost: 'docs.example.test',
        environment: {name: 'Example', timeZone: 'Europe/Kyiv', requireAppLock: false, blockScreenCapture: false},
        ...overrides,
    };
}

export function buildSession(user = buildUser()) {
    return {accessToken: randomUUID(), refreshToken: randomUUID(), user};
}

export function buildField(key, overrides = {}) {
    const flags = {required: false, showInList: false, editableAfterApproval: false};
    return {key, label: key, dataType: 'text', options: [], ...flags, ...overrides};
}

export function buildDocumentType(overrides = {}) {
    const fields = [
        buildField('contractNumber', {label: 'Contract number', required: true}),
        buildField('amount', {label: 'Amount', dataType: 'number'}),
    ];
    return {key: 'contract', name: 'Contract', fields, ...overrides};
}

export function buildFolder(overrides = {}) {
    const access = {allowedRoles: ['member'], allowedDepartments: [], canWrite: true, ruleId: null};
    const counts = {documentCount: 0, totalDocumentCount: 0};
    return {id: randomUUID(), name: 'Contracts', parentId: null, ...counts, ...access, ...overrides};
}

export function buildDocument(overrides = {}) {
    return {
        id: randomUUID(),
        displayId: 'DOC-2025-00412',
        title: 'Cable supply contract',
        type: 'contract',
        typeName: 'Contract',
        folderId: 'folder-1',
        status: 'in_process',
        archivedFromStatus: null,
        currentStageId: 'stage-1',
        dueAt: '2100-01-01T10:00:00.000Z',
        metadata: {contractNumber: 'K-118', amount: 1000.2},
        listFields: [],
        contractNumber: 'K-118',
        pageCount: 3,
        ownerId: 'user-2',
        createdAt: '2025-03-01T09:30:00.000Z',
        updatedAt: '2025-03-01T09:30:00.000Z',
        version: 1,
        ...overrides,
    };
}

export function buildTask({document = buildDocument(), ...overrides} = {}) {
    return {
        id: randomUUID(),
        documentId: document.id,
        document,
        stageId: 'stage-1',
        stageName: 'Legal review',
        assigneeId: 'user-1',
        state: 'open',
        dueAt: document.dueAt,
        completedAt: null,
        reason: null,
        ...overrides,
    };
}

export function buildNotification(overrides = {}) {
    return {
        id: randomUUID(),
        userId: 'user-1',
        kind: 'task',
        event: 'assigned',
        headline: 'New task',
        text: 'New task: DOC-2025-00412 · Legal review',
        displayId: 'DOC-2025-00412',
        documentId: randomUUID(),
        discussionId: null,
        documentTitle: 'Cable supply contract',
        stageName: 'Legal review',
        actorName: 'Taras Shevchuk',
        read: false,
        createdAt: '2025-03-01T09:30:00.000Z',
        ...overrides,
    };
}

export function buildMovementEvent(overrides = {}) {
    return {
        id: randomUUID(),
        action: 'created',
        stageId: null,
        stageName: null,
        actorId: 'user-2',
        actorName: 'Taras Shevchuk',
        onBehalfOf: null,
        changes: [],
        isChangedAfterApproval: false,
        targetStageName: null,
        targetUserName: null,
        sourceFolderName: null,
        targetFolderName: null,
        at: '2025-03-01T09:30:00.000Z',
        note: null,
        ...overrides,
    };
}

/** A document at the first of two stages, with an open task for the signed-in user. */
export function buildDocumentDetail(overrides = {}) {
    const document = buildDocument(overrides);
    return {
        ...document,
        folderName: 'Key contracts',
        ownerName: 'Taras Shevchuk',
        fields: buildDocumentType().fields,
        fileKeys: [],
        files: [],
        textExtractionStatus: 'ready',
        latestComments: [],
        commentCount: 0,
        discussions: [],
        discussionCount: 0,
        movementEvents: [buildMovementEvent()],
        stages: [
            {id: 'stage-1', name: 'Legal review', order: 1, nextStageIds: ['stage-2']},
            {id: 'stage-2', name: 'Director approval', order: 2, nextStageIds: []},
        ],
        upcomingStageIds: ['stage-2'],
        currentAssignees: [{id: 'user-1', displayName: 'Olena Kovalenko'}],
        currentUserTask: buildTask({document}),
        forwardTargets: [],
        allowedActions: ['approve', 'reject'],
        ...overrides,
    };
}
