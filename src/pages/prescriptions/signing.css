.queue-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-2);
}
.queue-heading time {
  flex: none;
  color: var(--ink-soft);
  font-size: var(--text-caption);
  font-weight: 400;
}
.queue-drug {
  margin-top: 6px;
  font-weight: 500;
}

.request-actions {
  padding: var(--space-3) var(--gutter);
  border-top: 1px solid var(--line);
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

/* One dense sheet, so that the prescription, the statement and the prompt fit a phone together. */
.sign-sheet {
  --sheet-inset: 0px;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-2);
  padding: 10px var(--gutter);
  border-radius: var(--sheet-radius);
  background: var(--surface);
}
.sign-step ion-content {
  --background: var(--surface);
}
.sign-step .callout {
  margin: 0;
}
.sign-step .page-footer > .callout {
  flex-basis: 100%;
}
.sign-item {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  padding-bottom: var(--space-2);
  border-bottom: 1px solid var(--line);
}
.sign-item .medication {
  gap: 2px;
}
.sign-item .medication-heading .drug-name {
  font-size: var(--text-body);
}
.sign-item .medication dl {
  gap: 0 var(--space-3);
  font-size: var(--text-small);
}
.sign-item .medication :is(dt, dd) {
  display: inline;
}
.sign-item .medication dt {
  margin-inline-end: var(--space-1);
}
.sign-sheet .signing-terms {
  row-gap: 0;
  font-size: var(--text-caption);
}
.sign-step .page-footer > .button {
  padding-inline: var(--space-2);
  font-size: 0.90625rem;
}

@container page (min-width: 40rem) {
  .sign-sheet {
    gap: var(--space-3);
  }
  .sign-step .page-footer > .button {
    padding-inline: var(--space-5);
  }
}
