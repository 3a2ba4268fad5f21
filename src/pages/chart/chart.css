.vital .row-title {
  font-size: var(--text-large);
}
.vital .row-detail {
  font-size: var(--text-caption);
}
.vital-name {
  display: block;
  color: var(--ink-soft);
  font-size: var(--text-small);
  font-weight: 500;
}

.item-text {
  padding: var(--gutter);
  border-top: 1px solid var(--line);
  line-height: 1.5;
  white-space: pre-wrap;
  outline-offset: -2px;
}

.vital-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(max(8rem, 40%), 100%), 1fr));
  gap: var(--space-3) var(--space-4);
}
.vital-fields .input-unit {
  min-width: 3em;
}
.vital-with-units {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: start;
  row-gap: var(--space-2);
}
.vital-with-units .choices {
  /* Level with the input beside it, under that field's label. */
  margin-top: calc(var(--text-small) * 1.4 + 5px);
}
.vital-with-units .choice {
  flex: 1;
  min-height: 48px;
}
