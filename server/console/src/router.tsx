import { createBrowserRouter, Navigate } from 'react-router';

import { Spinner } from './components/spinner';
import { ConsoleLayout } from './layout/console-layout';
import { RouteError } from './layout/route-error';
import { SessionGate } from './layout/session-gate';
import { AiActionsPage } from './pages/ai-actions/ai-actions-page';
import { AuditPage } from './pages/audit/audit-page';
import { DepartmentsPage } from './pages/departments/departments-page';
import { DocumentTypesPage } from './pages/document-types/document-types-page';
import { FolderRulesPage } from './pages/folder-rules/folder-rules-page';
import { FoldersPage } from './pages/folders/folders-page';
import { OverviewPage } from './pages/overview/overview-page';
import { RolesPage } from './pages/roles/roles-page';
import { SettingsPage } from './pages/settings/settings-page';
import { completeSso } from './pages/sign-in/complete-sso';
import { SignInPage } from './pages/sign-in/sign-in-page';
import { UserImportPage } from './pages/user-import/user-import-page';
import { UsersPage } from './pages/users/users-page';
import { WorkflowsPage } from './pages/workflows/workflows-page';

const pageRoutes = [
  { index: true, Component: OverviewPage },
  { path: 'users', Component: UsersPage },
  { path: 'users/import', Component: UserImportPage },
  { path: 'roles', Component: RolesPage },
  { path: 'departments', Component: DepartmentsPage },
  { path: 'folders', Component: FoldersPage },
  { path: 'document-types', Component: DocumentTypesPage },
  { path: 'folder-rules', Component: FolderRulesPage },
  { path: 'workflows', Component: WorkflowsPage },
  { path: 'ai-actions', Component: AiActionsPage },
  { path: 'audit', Component: AuditPage },
  { path: 'settings', Component: SettingsPage },
  { path: '*', element: <Navigate to="/" replace /> },
];

export const router = createBrowserRouter(
  [
    { path: 'sso', loader: completeSso, Component: Spinner, HydrateFallback: Spinner },
    {
      element: (
        <SessionGate signInPage={<SignInPage />}>
          <ConsoleLayout />
        </SessionGate>
      ),
      ErrorBoundary: RouteError,
      // A second boundary keeps the navigation on screen when a page fails to load.
      children: [{ ErrorBoundary: RouteError, children: pageRoutes }],
    },
  ],
  { basename: '/console' },
);
