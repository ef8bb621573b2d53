import { Card, SimpleGrid, Text } from '@mantine/core';
import { useSuspenseQuery } from '@tanstack/react-query';

import { api, getData } from '@/api/client';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { pageTitles } from '@/i18n/common-text';
import { formatNumber } from '@/i18n/format';

import { SetupChecklist } from './setup-checklist';
import { TaskChart } from './task-chart';
import { text } from './text';
import { UnassignedStages } from './unassigned-stages';

const TOTALS = ['documentCount', 'openTaskCount', 'overdueTaskCount'] as const;

export function OverviewPage() {
  const queryFn = () => getData(api.GET('/admin/task-counts'));
  const stages = useSuspenseQuery({ queryKey: ['taskCounts'], queryFn }).data.items;

  return (
    <Page title={pageTitles.overview} description={text.description}>
      <SetupChecklist />
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        {TOTALS.map((countName) => (
          <Card key={countName}>
            <Text size="sm" c="dimmed">
              {text[countName]}
            </Text>
            <Text fz={25} fw={600}>
              {formatNumber(stages.reduce((total, stage) => total + stage[countName], 0))}
            </Text>
          </Card>
        ))}
      </SimpleGrid>
      <Section title={text.chart} description={text.chartDescription}>
        {stages.length > 0 ? <TaskChart stages={stages} /> : <EmptyState icon="chart-bar">{text.noTasks}</EmptyState>}
      </Section>
      <UnassignedStages />
    </Page>
  );
}
