.queue-facts {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 var(--space-2);
}
.queue-drug {
  margin-top: 6px;
  font-weight: 500;
}

.optional-links:not(:has(li)) {
  display: none;
}

.request-actions {
  padding: var(--space-3) var(--gutter);
  border-top: 1px solid var(--line);
}
.request-actions > .callout {
  flex-basis: 100%;
  order: -1;
  margin: 0;
}
.request-actions:empty {
  display: none;
}

.ready-mark {
  margin: 0 calc(-1 * var(--gutter)) calc(-1 * var(--gutter));
  padding: var(--space-1) var(--gutter);
  border-top: 1px solid var(--line);
  font-weight: 650;
}
.ready-mark:has(:checked) {
  background: var(--selected);
}

.signing-terms {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 2px var(--space-3);
  margin: 0;
  font-size: var(--text-small);
}
.signing-terms > div {
  display: contents;
}
.signing-terms dt {
  color: var(--ink-soft);
}
.signing-terms dd {
  margin: 0;
}
@container page (max-width: 18rem) {
  .signing-terms {
    grid-template-columns: minmax(0, 1fr);
  }
}
.legal-statement {
  padding-inline-start: var(--space-3);
  border-inline-start: 3px solid var(--accent);
  font-size: var(--text-caption);
  line-height: 1.35;
}
