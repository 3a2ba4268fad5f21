.chart-tabs {
  position: sticky;
  top: 0;
  z-index: 2;
  border-bottom: 1px solid var(--line);
  /* In a wide window the bar runs on to both edges, like the banner above it. */
  margin-inline: calc(50% - 50cqw);
  padding-inline: calc(50cqw - 50%);
  background: var(--surface);
}
@container page (max-height: 20rem) {
  .chart-tabs {
    position: static;
  }
}
.chart-tabs .segments button {
  padding-inline: max(4px, 0.8em - 7.2px);
}
@container page (max-width: 40rem) {
  .patient-detail > .page-footer > .button {
    flex: 1 1 0;
    padding-inline: var(--space-1);
    font-size: min(var(--text-small), 5.4vw);
  }
}

.patient-picker {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-2);
  cursor: pointer;
}
.patient-picker small {
  display: block;
}
.patient-picker > .icon {
  flex: none;
  color: var(--accent);
  font-size: 20px;
}
.patient-picker-blank {
  color: var(--ink-soft);
}

.duplicates {
  overflow: clip;
  border: 1px solid var(--caution);
  border-radius: var(--radius-control);
}
.duplicates .callout {
  margin: 0;
  border-radius: 0;
}

.comparison {
  width: 100%;
  table-layout: fixed;
  font-size: var(--text-small);
}
.comparison :is(th, td) {
  padding: var(--space-2) 0 var(--space-2) var(--gutter);
  text-align: start;
  vertical-align: top;
}
.comparison tbody tr {
  border-top: 1px solid var(--line);
}
.comparison :is(tbody th, del) {
  color: var(--ink-soft);
  font-weight: 400;
}

/* Its top lies against the search box and its foot may be far below, so the ring goes around the heading. */
.patient-results:focus-visible {
  outline: none;
}
.patient-results:focus-visible h2 {
  border-radius: 4px;
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}
