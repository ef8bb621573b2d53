import { aiActionRoutes } from './ai-actions/routes.ts';
import { departmentRoutes } from './departments/routes.ts';
import { documentTypeRoutes } from './document-types/routes.ts';
import { environmentRoutes } from './environment/routes.ts';
import { folderRoutes } from './folders/routes.ts';
import { overviewRoutes } from './overview/routes.ts';
import { roleRoutes } from './roles/routes.ts';
import { userImportRoutes } from './user-import/routes.ts';
import { userRoutes } from './users/routes.ts';

export const adminRoutes = [
  ...overviewRoutes,
  ...userRoutes,
  ...userImportRoutes,
  ...roleRoutes,
  ...departmentRoutes,
  ...folderRoutes,
  ...documentTypeRoutes,
  ...aiActionRoutes,
  ...environmentRoutes,
];
