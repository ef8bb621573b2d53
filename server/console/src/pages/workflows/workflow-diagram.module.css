.approveEdge,
.forwardEdge {
  fill: none;
  stroke: var(--mantine-color-anchor);
  stroke-width: 2;
}

.forwardEdge {
  stroke: var(--mantine-color-dimmed);
  stroke-width: 1.5;
  stroke-dasharray: 4 4;
}

.node {
  display: grid;
  align-content: center;
  height: 100%;
  padding-inline: var(--mantine-spacing-sm);
  border: 1px solid var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-body);
  text-align: center;
}

.node[data-kind='terminal'] {
  margin-inline: var(--mantine-spacing-xl);
  border: 0;
  border-radius: var(--mantine-radius-xl);
  background: var(--mantine-primary-color-light);
  color: var(--mantine-primary-color-light-color);
}

.node[data-kind='invalid'] {
  border: 2px dashed var(--mantine-color-error);
}
