import { useForm } from '@mantine/form';
import { randomId } from '@mantine/hooks';

import type { AdminUser } from '@/api/schema';
import { validateEmail, validateName, validateRequired } from '@/forms/validators';
import { language } from '@/i18n/language';

import { text } from './text';

export type UserForm = ReturnType<typeof useUserForm>;

export function useUserForm(user: AdminUser | undefined) {
  return useForm({
    initialValues: {
      displayName: user?.displayName ?? '',
      email: user?.email ?? '',
      roles: user?.roles ?? [],
      departmentIds: user?.departmentIds ?? [],
      language: user?.language ?? language,
      isAdministrator: user?.isAdministrator ?? false,
      active: user?.active ?? true,
      substitutions: (user?.substitutions ?? []).map((substitution) => ({ ...substitution, listKey: randomId() })),
    },
    validate: {
      displayName: validateName,
      email: validateEmail,
      substitutions: {
        substituteId: validateRequired,
        startsOn: validateRequired,
        endsOn: (endsOn, { substitutions }, path) => {
          const startsOn = substitutions[Number(path.split('.')[1])]?.startsOn ?? '';
          return validateRequired(endsOn) ?? (endsOn < startsOn ? text.endsTooEarly : null);
        },
      },
    },
  });
}
