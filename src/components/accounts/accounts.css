.person-heading {
  display: flex;
  gap: var(--space-4);
  align-items: center;
}

.person-heading h2 {
  margin: 0;
  font-size: var(--text-large);
}

.person-heading div {
  min-width: 0;
  overflow-wrap: anywhere;
}

.person-heading p {
  margin: 0;
}

.handover-link {
  padding: var(--space-3);
  border-radius: var(--radius-control);
  background: var(--sunken);
  font-family: var(--font-mono);
  font-size: var(--text-small);
  overflow-wrap: anywhere;
  user-select: all;
}

.missing-credentials {
  margin: 0;
  padding-inline-start: 1.2em;
}
