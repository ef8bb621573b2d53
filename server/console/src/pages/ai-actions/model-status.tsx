import { Alert, Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';

import { api, getData } from '@/api/client';
import { ErrorNotice } from '@/components/error-notice';
import { Icon } from '@/components/icon';
import { selectText } from '@/i18n/language';

const text = selectText({
  en: {
    title: 'Language model',
    checking: 'Checking the connection…',
    notConfigured:
      'Not connected. Summaries use key sentences, and actions that need a model are hidden in the app. To connect one, the server’s operator sets AI_BASE_URL and AI_MODEL.',
    connected: 'Connected. Summaries and language model actions use it.',
    unreachable: 'The model server does not answer. Check that it is running and that AI_BASE_URL is correct.',
    rejected: 'The model server refused the request or does not have this model. Check AI_MODEL and AI_API_KEY.',
    failing: 'The model server is busy or answers with an error. See its log.',
    checkAgain: 'Check again',
  },
  uk: {
    title: 'Мовна модель',
    checking: 'Перевіряємо з’єднання…',
    notConfigured:
      'Не підключено. Стислий виклад складається з ключових речень, а дії, яким потрібна модель, приховано в застосунку. Щоб підключити її, оператор сервера задає AI_BASE_URL і AI_MODEL.',
    connected: 'Підключено. Модель створює стислі виклади й виконує дії ШІ.',
    unreachable: 'Сервер моделі не відповідає. Перевірте, чи він працює і чи правильно задано AI_BASE_URL.',
    rejected: 'Сервер моделі відхилив запит або не має цієї моделі. Перевірте AI_MODEL і AI_API_KEY.',
    failing: 'Сервер моделі зайнятий або відповідає з помилкою. Перегляньте його журнал.',
    checkAgain: 'Перевірити ще раз',
  },
});

const messagesByFault: Partial<Record<string, string>> = {
  model_unreachable: text.unreachable,
  model_timeout: text.unreachable,
  model_request_rejected: text.rejected,
};

/** Does not suspend the page, because an unreachable model server takes seconds to time out. */
export function ModelStatus() {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['languageModel'],
    queryFn: () => getData(api.GET('/admin/language-model')),
    // A save waits for every invalidated query, and a static one is exempt.
    staleTime: 'static',
    gcTime: 0,
  });

  if (error) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  if (!data?.modelName) {
    return (
      <Alert role="status" color="gray" title={text.title} icon={<Icon name="information-outline" size={20} />}>
        {data ? text.notConfigured : text.checking}
      </Alert>
    );
  }
  return (
    <Alert
      role="status"
      color={data.fault ? 'red' : undefined}
      title={`${text.title}: ${data.modelName}`}
      icon={<Icon name={data.fault ? 'alert-circle-outline' : 'check-circle-outline'} size={20} />}
    >
      {data.fault ? (messagesByFault[data.fault] ?? text.failing) : text.connected}
      <Button display="block" variant="default" size="xs" mt="xs" loading={isFetching} onClick={() => refetch()}>
        {text.checkAgain}
      </Button>
    </Alert>
  );
}
