import { Box, Select, Switch, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useCounter } from '@mantine/hooks';
import { useSuspenseQuery } from '@tanstack/react-query';

import { api, getData } from '@/api/client';
import type { AdminEnvironment } from '@/api/schema';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { PageForm } from '@/forms/page-form';
import { validateName } from '@/forms/validators';
import { pageTitles } from '@/i18n/common-text';
import { selectText } from '@/i18n/language';

const text = selectText({
  en: {
    description: (host: string) => `People sign in to this environment at ${host}.`,
    name: 'Organisation name',
    timeZone: 'Time zone',
    timeZoneDescription: 'Decides where a day begins for substitutions, date filters and document numbers.',
    devicePolicy: 'Device policy',
    devicePolicyDescription: 'Applies to the app on every phone.',
    requireAppLock: 'Require app lock',
    requireAppLockDescription: 'People unlock the app with their fingerprint, face or device passcode.',
    blockScreenCapture: 'Block screen capture',
    blockScreenCaptureDescription: 'The app hides its content from screenshots and screen recordings.',
  },
  uk: {
    description: (host) => `Адреса для входу в це середовище: ${host}.`,
    name: 'Назва організації',
    timeZone: 'Часовий пояс',
    timeZoneDescription: 'Визначає початок доби для заміщень, фільтрів за датою та номерів документів.',
    devicePolicy: 'Політика пристроїв',
    devicePolicyDescription: 'Діє в застосунку на кожному телефоні.',
    requireAppLock: 'Вимагати блокування застосунку',
    requireAppLockDescription: 'Застосунок розблоковують відбитком пальця, обличчям або кодом пристрою.',
    blockScreenCapture: 'Заборонити знімки екрана',
    blockScreenCaptureDescription: 'Застосунок приховує вміст на знімках і записах екрана.',
  },
});

/** Chromium still lists Kyiv under its former IANA name. */
const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')].map((zone) => zone.replace('Kiev', 'Kyiv'));

function SettingsForm({ environment, onReset }: { environment: AdminEnvironment; onReset(): void }) {
  const form = useForm({ initialValues: environment, validate: { name: validateName } });
  const timeZones = [...new Set([...TIME_ZONES, form.values.timeZone])];

  return (
    <PageForm
      form={form}
      currentVersion={environment.version}
      onSave={(body) => getData(api.PUT('/admin/environment', { body }))}
      onReset={onReset}
    >
      <TextInput label={text.name} {...form.getInputProps('name')} />
      <Select
        label={text.timeZone}
        description={text.timeZoneDescription}
        searchable
        data={timeZones}
        {...form.getInputProps('timeZone')}
      />
      <Section title={text.devicePolicy} description={text.devicePolicyDescription}>
        <Switch
          label={text.requireAppLock}
          description={text.requireAppLockDescription}
          {...form.getInputProps('requireAppLock', { type: 'checkbox' })}
        />
        <Switch
          label={text.blockScreenCapture}
          description={text.blockScreenCaptureDescription}
          {...form.getInputProps('blockScreenCapture', { type: 'checkbox' })}
        />
      </Section>
    </PageForm>
  );
}

export function SettingsPage() {
  const { data: environment } = useSuspenseQuery({
    queryKey: ['environment'],
    queryFn: () => getData(api.GET('/admin/environment')),
  });
  const [resetCount, { increment: resetForm }] = useCounter();

  return (
    <Page title={pageTitles.settings} description={text.description(environment.host)}>
      <Box maw={560}>
        <SettingsForm key={resetCount} environment={environment} onReset={resetForm} />
      </Box>
    </Page>
  );
}
