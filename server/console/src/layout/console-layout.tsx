import { AppShell, Burger, Group, ScrollArea, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Suspense } from 'react';
import { Outlet, useLocation } from 'react-router';

import { useCurrentUser } from '@/api/queries';
import logoUrl from '@/assets/logo.svg';
import { Spinner } from '@/components/spinner';

import { AccountPanel } from './account-panel';
import { Navigation } from './navigation';
import { text } from './text';

export function ConsoleLayout() {
  const { environment } = useCurrentUser();
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: 248, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', md: 'xl' }}
    >
      <AppShell.Header bg="var(--grouped-background)">
        <Group h="100%" px="lg" gap="sm" wrap="nowrap">
          <Burger opened={isMenuOpen} hiddenFrom="sm" size="sm" aria-label={text.menu} onClick={menu.toggle} />
          <img src={logoUrl} alt="" width={28} height={28} />
          <Text fw={600} size="lg">
            Paraph
          </Text>
          <Text c="dimmed" size="sm" truncate>
            {environment.name}
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar bg="var(--grouped-background)" p="xs">
        <AppShell.Section grow component={ScrollArea}>
          <Navigation onNavigate={menu.close} />
        </AppShell.Section>
        <AppShell.Section pt="xs">
          <AccountPanel />
        </AppShell.Section>
      </AppShell.Navbar>
      <AppShell.Main>
        <Suspense key={pathname} fallback={<Spinner />}>
          <Outlet />
        </Suspense>
      </AppShell.Main>
    </AppShell>
  );
}
