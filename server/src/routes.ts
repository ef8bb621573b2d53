import type { Route } from './http/define-route.ts';
import { healthRoute } from './http/health-route.ts';
import { adminRoutes } from './modules/admin/routes.ts';
import { aiRoutes } from './modules/ai/routes.ts';
import { auditRoutes } from './modules/audit/routes.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { bulkRoutes } from './modules/bulk/routes.ts';
import { commentRoutes } from './modules/comments/routes.ts';
import { discussionRoutes } from './modules/discussions/routes.ts';
import { documentTypeRoutes } from './modules/document-types/routes.ts';
import { approvalSheetRoute } from './modules/documents/approval-sheet/route.ts';
import { documentFileRoutes } from './modules/documents/file-routes.ts';
import { documentRoutes } from './modules/documents/routes.ts';
import { filterRoutes } from './modules/filters/routes.ts';
import { folderRoutes } from './modules/folders/routes.ts';
import { ingestionRoutes } from './modules/ingestion/routes.ts';
import { notificationRoutes } from './modules/notifications/routes.ts';
import { offlineRoutes } from './modules/offline/routes.ts';
import { searchRoutes } from './modules/search/routes.ts';
import { taskRoutes } from './modules/tasks/routes.ts';
import { ownSubstitutionsRoute } from './modules/users/own-substitutions-route.ts';
import { userRoutes } from './modules/users/routes.ts';

export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...userRoutes,
  ownSubstitutionsRoute,
  ...notificationRoutes,
  ...folderRoutes,
  ...documentTypeRoutes,
  ...ingestionRoutes,
  ...documentRoutes,
  ...documentFileRoutes,
  approvalSheetRoute,
  ...taskRoutes,
  ...bulkRoutes,
  ...commentRoutes,
  ...discussionRoutes,
  ...searchRoutes,
  ...filterRoutes,
  ...offlineRoutes,
  ...aiRoutes,
  ...adminRoutes,
  ...auditRoutes,
];
