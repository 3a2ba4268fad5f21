.filter-bar {
  display: flex;
  gap: var(--space-2);
  padding: var(--space-2) var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.filter {
  display: inline-flex;
  flex: none;
  gap: var(--space-1);
  align-items: center;
  min-height: var(--target);
  padding-inline: var(--space-3);
  border: 1px solid var(--line-strong);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--ink);
  font: inherit;
  font-size: var(--text-small);
  cursor: pointer;
}

.filter:active {
  background: var(--pressed);
}

.filter-set {
  border-color: var(--accent);
  background: var(--accent-soft);
  color: var(--accent);
  font-weight: 600;
}

.event-time {
  display: block;
  min-width: 4.3em;
  color: var(--ink-soft);
  font-size: var(--text-small);
}

@container page (max-width: 16rem) {
  .event .row-body {
    flex-direction: column;
    align-items: stretch;
    gap: 0;
  }
}

.event-value {
  overflow-wrap: anywhere;
}
