import { ApiError } from '../errors.ts';

/** A write carries the `version` that its user was shown. The caller holds the lock that guards `record`. */
export function assertVersionCurrent(record: { version: number }, version: number): void {
  if (record.version !== version) {
    const message = `version must be ${record.version}, received ${version}`;
    throw new ApiError('version_conflict', message, { currentVersion: record.version });
  }
}
