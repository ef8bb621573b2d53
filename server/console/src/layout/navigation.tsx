import { NavLink, Text } from '@mantine/core';
import { NavLink as RouterLink } from 'react-router';

import { Icon, type IconName } from '@/components/icon';
import { pageTitles } from '@/i18n/common-text';

import { text } from './text';

const GROUPS: { title?: string; links: { path: string; label: string; icon: IconName }[] }[] = [
  { links: [{ path: '/', label: pageTitles.overview, icon: 'chart-bar' }] },
  {
    title: text.people,
    links: [
      { path: '/users', label: pageTitles.users, icon: 'account-multiple-outline' },
      { path: '/roles', label: pageTitles.roles, icon: 'shield-account-outline' },
      { path: '/departments', label: pageTitles.departments, icon: 'office-building-outline' },
    ],
  },
  {
    title: text.documents,
    links: [
      { path: '/folders', label: pageTitles.folders, icon: 'folder-outline' },
      { path: '/document-types', label: pageTitles.documentTypes, icon: 'file-text-outline' },
      { path: '/folder-rules', label: pageTitles.folderRules, icon: 'folder-move-outline' },
      { path: '/workflows', label: pageTitles.workflows, icon: 'sitemap-outline' },
      { path: '/ai-actions', label: pageTitles.aiActions, icon: 'creation-outline' },
    ],
  },
  {
    title: text.environment,
    links: [
      { path: '/audit', label: pageTitles.audit, icon: 'timeline-text-outline' },
      { path: '/settings', label: pageTitles.settings, icon: 'cog-outline' },
    ],
  },
];

export function Navigation({ onNavigate }: { onNavigate(): void }) {
  return GROUPS.map(({ title, links }, index) => (
    <div key={index}>
      {title && (
        <Text size="xs" fw={600} c="dimmed" px="sm" mt="md" mb={4}>
          {title}
        </Text>
      )}
      {links.map(({ path, label, icon }) => (
        <NavLink
          key={path}
          component={RouterLink}
          to={path}
          label={label}
          leftSection={<Icon name={icon} />}
          bdrs="sm"
          py={6}
          onClick={onNavigate}
        />
      ))}
    </div>
  ));
}
