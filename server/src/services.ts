import type { Logger } from 'pino';

import type { FileStorage } from './adapters/file-storage.ts';
import type { LanguageModel } from './adapters/language-model.ts';
import type { Mailer } from './adapters/smtp-mailer.ts';
import type { Config } from './config.ts';

/** External systems. Each entry point passes its own implementations to `startServer`. */
export interface Services {
  logger: Logger;
  /** Undefined when the operator has configured no model. */
  languageModel: LanguageModel | undefined;
  mailer: Mailer;
  storage: FileStorage;
}

/** What route and job handlers receive. */
export interface ServerContext extends Services {
  config: Config;
}
