.footer {
  position: sticky;
  bottom: 0;
  z-index: 5;
  margin-top: var(--mantine-spacing-lg);
  padding-block: var(--mantine-spacing-md);
  border-top: 1px solid var(--mantine-color-default-border);
  background: var(--mantine-color-body);
}
