import { pino } from 'pino';

import type { Config } from '../config.ts';
import type { Services } from '../services.ts';
import { createDiskStorage } from './disk-storage.ts';
import { createLanguageModel } from './language-model.ts';
import { createS3Storage } from './s3-storage.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

/** Database errors carry SQL text and bound values, which hold document content, so the log keeps three fields. */
function serializeError({ name, message, stack }: Error) {
  return { name, message, stack };
}

export function createServices(config: Config): Services {
  return {
    logger: pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } }),
    languageModel: createLanguageModel(config),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    storage: 'S3_BUCKET_URL' in config ? createS3Storage(config) : createDiskStorage(config.STORAGE_DIRECTORY),
  };
}
