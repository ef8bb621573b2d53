import { z } from 'zod';

import { departmentIdsSchema, nameSchema, referenceSchema, roleKeysSchema, versionShape } from '../schemas.ts';

export const folderAccessSchema = z.object({
  allowedRoles: roleKeysSchema,
  allowedDepartments: departmentIdsSchema,
  writeRoles: roleKeysSchema,
  writeDepartments: departmentIdsSchema,
});

export const folderInputSchema = folderAccessSchema.extend({ name: nameSchema, parentId: referenceSchema.nullable() });
export type FolderInput = z.infer<typeof folderInputSchema>;

export const adminFolderSchema = folderInputSchema
  .extend({ id: z.uuid(), ...versionShape })
  .meta({ id: 'AdminFolder' });
