.import-progress {
  display: grid;
  gap: var(--space-2);
}
.import-progress p {
  display: flex;
  justify-content: space-between;
  gap: var(--space-3);
  margin: 0;
  overflow-wrap: anywhere;
}
.import-progress progress {
  width: 100%;
  height: 10px;
  accent-color: var(--accent);
}

.import-counts {
  overflow-x: auto;
}
.import-counts table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--text-small);
}
.import-counts :is(th, td) {
  padding: var(--space-2) var(--space-1);
  border-bottom: 1px solid var(--line);
  text-align: end;
  white-space: nowrap;
}
.import-counts tr > :first-child {
  padding-inline-start: var(--gutter);
  text-align: start;
}
.import-counts tr > :last-child {
  padding-inline-end: var(--gutter);
}
.import-counts thead th {
  color: var(--ink-soft);
  font-size: var(--text-caption);
  font-weight: 500;
}
.import-counts tbody th {
  font-weight: 500;
}
.import-counts tfoot :is(th, td) {
  border-bottom: 0;
  font-weight: 700;
}
.import-counts .count-none {
  color: var(--ink-soft);
}
.import-counts .count-caution {
  color: var(--caution);
  font-weight: 700;
}

.import-line .row-detail,
.import-line .row-title,
.import-place,
.import-address {
  overflow-wrap: anywhere;
}
.import-place {
  color: var(--ink-soft);
  font-size: var(--text-caption);
}
.import-meaning {
  margin: 0;
  padding: var(--space-2) var(--gutter);
  color: var(--ink-soft);
  font-size: var(--text-small);
}
