.input.code-input {
  font-size: var(--text-title);
  font-weight: 600;
  letter-spacing: 0.18em;
}

/* What only the demo shows: a dashed edge keeps it from passing for part of the product. */
.demo-hint {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 var(--space-2);
  min-height: var(--target);
  padding-inline: var(--space-3) 2px;
  border: 1px dashed var(--line-strong);
  border-radius: var(--radius-control);
  color: var(--ink-soft);
  font-size: var(--text-small);
}
.demo-hint strong {
  color: var(--ink);
  font-size: var(--text-body);
  letter-spacing: 0.06em;
}
.field + .demo-hint {
  margin-top: calc(-1 * var(--space-2));
}
