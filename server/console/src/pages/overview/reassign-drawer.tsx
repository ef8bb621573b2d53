import { useForm } from '@mantine/form';

import { api, getData } from '@/api/client';
import type { UnassignedStage } from '@/api/schema';
import { getUpdateOptions } from '@/api/use-write';
import { FormDrawer } from '@/forms/form-drawer';
import { UserSelect } from '@/forms/user-select';
import { validateRequired } from '@/forms/validators';

import { text } from './text';

export function ReassignDrawer({ stage, onClose }: { stage: UnassignedStage; onClose(): void }) {
  const { documentId: id, version } = stage;
  const form = useForm({ initialValues: { assigneeId: '' }, validate: { assigneeId: validateRequired } });

  const reassignStage = (values: typeof form.values) =>
    getData(api.POST('/admin/documents/{id}/reassign', getUpdateOptions({ id, version }, values)));

  return (
    <FormDrawer title={`${stage.displayId} · ${stage.stageName}`} form={form} onSave={reassignStage} onClose={onClose}>
      <UserSelect
        label={text.assignee}
        description={text.assigneeDescription}
        readableFolderId={stage.folderId}
        excludedUserId={stage.ownerId}
        {...form.getInputProps('assigneeId')}
      />
    </FormDrawer>
  );
}
