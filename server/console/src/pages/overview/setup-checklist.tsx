import { Anchor, Badge, Card, List } from '@mantine/core';
import { Link } from 'react-router';

import { useDocumentTypes, useFolders, useRoles } from '@/api/queries';
import { Section } from '@/components/section';
import { buildOptions } from '@/forms/options';

import { text } from './text';

/** Guides a new environment up to its first document type. Each step is keyed by the path of its page. */
export function SetupChecklist() {
  const roles = useRoles();
  const isDone = {
    roles: roles.length > 0,
    users: roles.some(({ userCount }) => userCount > 0),
    folders: useFolders().length > 0,
    'document-types': useDocumentTypes().length > 0,
  };
  if (isDone['document-types']) {
    return null;
  }

  return (
    <Card>
      <Section title={text.setup} description={text.setupDescription}>
        <List type="ordered" spacing="xs" size="sm">
          {buildOptions(text.steps).map(({ value: path, label }) => (
            <List.Item key={path}>
              <Anchor component={Link} to={path} size="sm" fw={600} mr="xs">
                {label}
              </Anchor>
              {isDone[path] && <Badge color="teal">{text.done}</Badge>}
            </List.Item>
          ))}
        </List>
      </Section>
    </Card>
  );
}
