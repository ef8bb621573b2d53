import type { Transaction } from 'sequelize';

import { Department } from '../../../models/department.ts';

/** Audit events hold names, which stay readable after a department is deleted. */
export async function findDepartmentNames(departmentIds: string[], transaction: Transaction): Promise<string[]> {
  const departments = await Department.findAll({ where: { id: departmentIds }, order: ['name'], transaction });
  return departments.map(({ name }) => name);
}
