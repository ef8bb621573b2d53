import type { FolderNode } from '@/api/folder-tree';
import { useDepartments, useRoles } from '@/api/queries';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export function buildOptions<Value extends string>(labelsByValue: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labelsByValue) as Value[]).map((value) => ({ value, label: labelsByValue[value] }));
}

export function buildFolderOptions(folders: FolderNode[]): Option[] {
  return folders.map(({ id, path }) => ({ value: id, label: path }));
}

export function getLabels(options: Option[], values: string[]): string[] {
  return options.filter(({ value }) => values.includes(value)).map(({ label }) => label);
}

export function useRoleOptions(): Option[] {
  return useRoles().map(({ key, name }) => ({ value: key, label: name }));
}

export function useDepartmentOptions(): Option[] {
  return useDepartments().map(({ id, name }) => ({ value: id, label: name }));
}
