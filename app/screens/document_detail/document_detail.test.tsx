import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {enqueueOutboxItem} from '@actions/local/outbox';
import {invalidateDocument} from '@client/rest/documents';
import {useOutboxFeedback} from '@hooks/use_outbox_feedback';
import {buildDocument, buildDocumentDetail, buildMovementEvent, buildPage, buildTask, buildUser} from '@test/factories';
import {ErrorReply} from '@test/fake_server';
import {renderWithProviders} from '@test/render';

import {StageDueTime} from './components/timeline/stage_due_time';
import {DocumentDetailScreen} from './document_detail';

const DETAIL_ROUTE = 'GET /documents/:id';
const TASK_ROUTE = 'POST /documents/:id/tasks/:taskId/:action';
const ACTION_ROUTE = 'POST /documents/:id/:action';
const CHANGE_MESSAGE = 'Document changed by someone else.';

async function renderDetail(overrides = {}, routes = {}) {
    const document = buildDocumentDetail(overrides);
    const writeResult = {documentId: document.id, version: 2};
    const context = await renderWithProviders(DocumentDetailScreen, {
        params: {documentId: document.id},
        routes: {[DETAIL_ROUTE]: document, [TASK_ROUTE]: writeResult, [ACTION_ROUTE]: writeResult, ...routes},
    });
    return {...context, document};
}

async function pressButton(testID) {
    await fireEventAsync.press(await screen.findByTestId(testID));
}

async function decideTask(action, text = '') {
    await pressButton(`document_detail.${action}.button`);
    await fireEventAsync.changeText(await screen.findByTestId('task_sheet.text.input'), text);
    await pressButton('task_sheet.submit.button');
}

async function deliverSecondVersion({server, store, document}) {
    await screen.findByTestId('document_detail.heading');
    server.routes[DETAIL_ROUTE] = {...document, version: 2, ownerName: 'Second version'};
    await act(async () => store.dispatch(invalidateDocument(document.id)));
    await screen.findByText('Second version', {includeHiddenElements: true});
}

function enqueueTaskAction({store, document: {id: documentId, title, currentUserTask}}, decision) {
    const payload = {...decision, documentId, taskId: currentUserTask.id, version: 1};
    return act(() => store.dispatch(enqueueOutboxItem({kind: 'taskAction', payload, title, files: []})));
}

function OutboxFeedback() {
    useOutboxFeedback();
    return null;
}

function waitForRequests(server, route) {
    return waitFor(() => {
        expect(server.getRequests(route)).toHaveLength(1);
        return server.getRequests(route);
    });
}

describe('DocumentDetailScreen', () => {
    it('should show a spinner while loading', async () => {
        await renderDetail({}, {[DETAIL_ROUTE]: () => new Promise(() => undefined)});

        expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    });

    it('should explain that a document is hidden', async () => {
        await renderDetail({}, {[DETAIL_ROUTE]: new ErrorReply(403, 'document_read_forbidden')});

        expect(await screen.findByText('You do not have access to this document.')).toBeOnTheScreen();
    });

    it('should show no action that the server does not allow', async () => {
        await renderDetail({allowedActions: [], currentUserTask: null});

        await screen.findByTestId('document_detail.heading');

        expect(screen.queryByTestId(/^document_detail\.(approve|reject|forward|edit|menu|submit)\./)).toBeNull();
    });

    it.each([
        [{}, 'Taras Shevchuk · 1 Mar 2025, 09:30'],
        [{action: 'rejected', stageName: 'Legal review', note: 'Missing signature'}, 'Missing signature'],
        [{action: 'approved', stageName: 'Legal review', isChangedAfterApproval: true}, 'Changed after approval'],
        [{targetStageName: 'Director approval', targetUserName: 'Iryna Bondar'}, 'To Iryna Bondar, Director approval'],
        [{action: 'moved', targetFolderName: 'Letters'}, 'Folder: another folder → Letters'],
        [{changes: [{subject: 'field', field: {label: 'Amount'}, oldValue: 5, newValue: 7.5}]}, 'Amount: 5 → 7.50'],
    ])('should describe the event %j as "%s"', async (event, expectedText) => {
        await renderDetail({movementEvents: [buildMovementEvent(event)]});

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    });
});

describe('task actions', () => {
    it('should confirm a decision that the server accepts', async () => {
        const document = buildDocumentDetail({title: 'Lease'});
        const routes = {[TASK_ROUTE]: {documentId: document.id, version: 2}};
        const {store} = await renderWithProviders(OutboxFeedback, {routes});

        await enqueueTaskAction({store, document}, {action: 'approve'});

        expect(await screen.findByText('You approved “Lease”.')).toBeOnTheScreen();
    });

    it('should block a rejection with a short reason', async () => {
        const {server} = await renderDetail();

        await decideTask('reject', 'No');

        expect(screen.getByText('Give a reason of at least 5 characters.')).toBeOnTheScreen();
        expect(server.getRequests(TASK_ROUTE)).toEqual([]);
    });

    it('should send a rejection with the shown version', async () => {
        const {server} = await renderDetail();

        await decideTask('reject', 'Missing signature');

        const [{body}] = await waitForRequests(server, TASK_ROUTE);
        expect(body).toEqual({version: 1, reason: 'Missing signature'});
    });

    it('should forward to the chosen assignee', async () => {
        const assignees = [{id: 'user-3', displayName: 'Iryna Bondar'}, {id: 'user-4', displayName: 'Ivan Franko'}];
        const forwardTargets = [{stageId: 'stage-2', stageName: 'Director approval', assignees}];
        const {server} = await renderDetail({allowedActions: ['forward'], forwardTargets});

        await pressButton('document_detail.forward.button');
        await pressButton('forward.assignee.select');
        await fireEventAsync.press(await screen.findByText('Ivan Franko'));
        await pressButton('task_sheet.submit.button');

        const [{body}] = await waitForRequests(server, TASK_ROUTE);
        expect(body).toMatchObject({stageId: 'stage-2', assigneeId: 'user-4'});
    });

    it('should warn in the sheet about an approval whose content changed', async () => {
        const approval = {action: 'approved', stageName: 'Finance check', isChangedAfterApproval: true};
        await renderDetail({movementEvents: [buildMovementEvent(approval)]});

        await pressButton('document_detail.approve.button');

        expect(await screen.findByTestId('task_sheet')).toHaveTextContent(/Changed after approvalFinance check/);
    });

    it('should offer the next Inbox task after a decision', async () => {
        const nextTask = buildTask({document: buildDocument({title: 'Office lease'})});
        const {onNavigate} = await renderDetail({}, {'GET /tasks': buildPage([nextTask])});
        await decideTask('approve');

        await pressButton('document_detail.next_task.button');

        expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({params: {documentId: nextTask.documentId}}));
    });

    it('should reopen a refused decision with its reason', async () => {
        const context = await renderDetail({}, {[TASK_ROUTE]: new ErrorReply(409, 'version_conflict')});
        await enqueueTaskAction(context, {action: 'reject', reason: 'Missing signature'});

        await pressButton('queued_action.edit.button');

        expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Missing signature');
    });
});

describe('a newer version', () => {
    it('should replace the task buttons with a notice', async () => {
        await deliverSecondVersion(await renderDetail());

        expect(screen.getByText(CHANGE_MESSAGE)).toBeOnTheScreen();
        expect(screen.queryByTestId('document_detail.approve.button')).toBeNull();
    });

    it('should disable a sheet that is already open', async () => {
        const context = await renderDetail();
        await pressButton('document_detail.approve.button');

        await deliverSecondVersion(context);

        expect(await screen.findByTestId('task_sheet.submit.button')).toBeDisabled();
    });

    it('should be sent with a decision once acknowledged', async () => {
        const context = await renderDetail();
        await deliverSecondVersion(context);

        await pressButton('change_notice.acknowledge.button');
        await decideTask('approve');

        expect(await waitForRequests(context.server, TASK_ROUTE)).toMatchObject([{body: {version: 2}}]);
    });

    it('should need no acknowledgement after the user\'s own supplement', async () => {
        const context = await renderDetail();
        await enqueueTaskAction(context, {action: 'supplement', metadata: {}});

        await deliverSecondVersion(context);

        expect(await screen.findByTestId('document_detail.approve.button')).toBeOnTheScreen();
    });
});

describe('document menu', () => {
    it.each(['withdraw', 'submit', 'archive', 'restore'])('should send %s after confirmation', async (action) => {
        const {server, document} = await renderDetail({allowedActions: [action]});

        await pressButton('document_detail.menu.button');
        await pressButton(`document_menu.${action}.option`);
        await pressButton('write_sheet.submit.button');

        const [request] = await waitForRequests(server, ACTION_ROUTE);
        expect(request).toMatchObject({path: `/documents/${document.id}/${action}`, body: {version: 1}});
    });
});

describe('replacing the main file', () => {
    async function replaceFile(routes) {
        const context = await renderDetail({allowedActions: ['edit_content', 'submit']}, routes);
        await pressButton('document_detail.menu.button');
        await pressButton('document_menu.replace_file.option');
        await pressButton('file_field.pick.button');
        await pressButton('write_sheet.submit.button');
        return context;
    }

    it('should upload the picked file with the shown version', async () => {
        const {server} = await replaceFile();

        const [{fields}] = await waitForRequests(server, ACTION_ROUTE);
        expect(fields).toEqual({version: '1', fileName: 'Appendix.pdf'});
    });

    it('should offer no Submit while the new file is in the outbox', async () => {
        await replaceFile({[ACTION_ROUTE]: new ErrorReply(500, 'internal_error')});

        await screen.findByText(/^The new file is saved/);
        expect(screen.queryByTestId(/^document_detail\.(menu|submit)\./)).toBeNull();
    });

    it('should reopen a refused replacement with its file', async () => {
        await replaceFile({[ACTION_ROUTE]: new ErrorReply(409, 'version_conflict')});

        await pressButton('queued_action.edit.button');

        expect(await screen.findByTestId('write_sheet')).toHaveTextContent(/Appendix\.pdf/);
    });
});

describe('StageDueTime', () => {
    function renderDueTime(timeZone) {
        const user = buildUser({environment: {...buildUser().environment, timeZone}});
        return renderWithProviders(() => <StageDueTime dueAt='2025-03-01T23:30:00.250Z'/>, {user});
    }

    it('should mark a past due time as overdue', async () => {
        await renderDueTime('UTC');

        expect(screen.getByText(/^Overdue since 1 Mar 2025.+23:30$/)).toBeOnTheScreen();
    });

    it('should add the office time for a user in another time zone', async () => {
        await renderDueTime('Europe/Kyiv');

        expect(screen.getByText(/^2 Mar 2025.+01:30 office time$/)).toBeOnTheScreen();
    });

    it.each(['Europe/London', 'Unknown/Zone'])('should omit the office time for %s', async (timeZone) => {
        await renderDueTime(timeZone);

        expect(screen.queryByText(/office time/)).toBeNull();
    });
});
