import type { Config } from '../config.ts';
import { openDatabase } from '../database/connection.ts';
import { initAiAction } from './ai-action.ts';
import { initAiRun } from './ai-run.ts';
import { initAuditEvent } from './audit-event.ts';
import { initComment } from './comment.ts';
import { initDepartment } from './department.ts';
import { initDevice } from './device.ts';
import { initDiscussion } from './discussion.ts';
import { initDocument } from './document.ts';
import { initDocumentFile } from './document-file.ts';
import { initDocumentType } from './document-type.ts';
import { initEnvironment } from './environment.ts';
import { initExchangeCode } from './exchange-code.ts';
import { initFilePage } from './file-page.ts';
import { initFileThumbnail } from './file-thumbnail.ts';
import { initFolder } from './folder.ts';
import { initFolderRule } from './folder-rule.ts';
import { initMessage } from './message.ts';
import { initMovementEvent } from './movement-event.ts';
import { initNotification } from './notification.ts';
import { initRole } from './role.ts';
import { initSavedFilter } from './saved-filter.ts';
import { initSession } from './session.ts';
import { initSignInCode } from './sign-in-code.ts';
import { initSsoConfiguration } from './sso-configuration.ts';
import { initStage } from './stage.ts';
import { initSubstitution } from './substitution.ts';
import { initTask } from './task.ts';
import { initUser } from './user.ts';
import { initWorkflow } from './workflow.ts';

/** A model follows the models that it belongs to. The migrations define constraints and indexes. */
const MODEL_INITIALIZERS = [
  initEnvironment,
  initRole,
  initDepartment,
  initUser,
  initSubstitution,
  initSavedFilter,
  initSignInCode,
  initSsoConfiguration,
  initExchangeCode,
  initSession,
  initAuditEvent,
  initFolder,
  initDocumentType,
  initFolderRule,
  initWorkflow,
  initStage,
  initAiAction,
  initDocument,
  initDocumentFile,
  initFilePage,
  initFileThumbnail,
  initTask,
  initMovementEvent,
  initComment,
  initDiscussion,
  initMessage,
  initNotification,
  initDevice,
  initAiRun,
];

/** Opens the database and binds every model to it. */
export function connectModels(config: Pick<Config, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>): void {
  const database = openDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  MODEL_INITIALIZERS.forEach((initModel) => initModel(database));
}
