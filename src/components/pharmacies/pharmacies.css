.pharmacy-note {
  color: var(--caution);
  font-size: var(--text-small);
  font-weight: 600;
}

.pharmacy-choice {
  display: flex;
  gap: var(--space-3);
  align-items: center;
  justify-content: space-between;
  text-align: start;
  cursor: pointer;
}

.pharmacy-choice small {
  display: block;
  color: var(--ink-soft);
  font-size: var(--text-small);
}

.pharmacy-choice .icon {
  flex: none;
  color: var(--ink-soft);
}
