.urgent-reminder {
  --accent: var(--caution);
  position: fixed;
  z-index: 900;
  inset: calc(var(--safe-top) + var(--space-2)) var(--space-2) auto;
  display: flex;
  align-items: center;
  gap: var(--space-2);
  max-width: 24rem;
  margin-inline: auto;
  padding-inline: var(--space-3) 2px;
  border-radius: var(--radius-control);
  background: var(--caution-soft);
  box-shadow: var(--shadow);
  color: var(--caution);
}
.urgent-reminder > .icon {
  flex: none;
  font-size: 22px;
}
.urgent-reminder strong {
  flex: 1;
}
