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
.page.sign-step {
  container-type: size;
}
.sign-step ion-content {
  --background: var(--surface);
}
.sign-sheet .input {
  scroll-margin-block: 0;
}
.sign-step .callout {
  margin: 0;
}
.sign-step .page-footer > .callout {
  flex-basis: 100%;
}
/* Several drugs can outgrow a phone, so their names stay pinned. */
.sign-names {
  padding: 0 var(--gutter) var(--space-1);
  font-size: min(var(--text-caption), 5vw);
  font-weight: 650;
}
.sign-item {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 2px;
  padding-bottom: var(--space-2);
  border-bottom: 1px solid var(--line);
}
.sign-item > .quiet {
  font-size: var(--text-small);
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

/* Above an open keyboard, and on small phones, the frame gives way so that what is signed stays in sight. */
@container page (max-height: 40rem) {
  .sign-step .page-header {
    min-height: calc(var(--target) + var(--safe-top));
  }
  .sign-step .page-titles {
    padding-block: 0;
  }
  .sign-step .page-titles h1 {
    font-size: min(var(--text-body), 22px);
  }
  .sign-step .patient-banner {
    --text-small: min(0.75rem, 4.6vw);
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 var(--space-2);
    padding-block: var(--space-1);
  }
  .sign-step .banner-name h2 {
    font-size: min(1rem, 6.4vw);
  }
  .sign-step .banner-allergies {
    margin: 0;
    padding-block: 1px;
  }
  .sign-step .banner-facts {
    order: 1;
  }
  .sign-sheet {
    --text-body: 0.9375rem;
    --text-small: 0.8125rem;
    --text-caption: 0.75rem;
    gap: var(--space-1);
    padding-block: var(--space-1);
    line-height: 1.25;
  }
  .sign-item {
    padding-bottom: var(--space-1);
  }
  .sign-sheet .medication-heading .chip {
    padding-block: 0;
  }
  .sign-sheet .legal-statement {
    padding-inline-start: var(--space-2);
    line-height: 1.2;
  }
  .sign-sheet .field {
    gap: 0;
  }
  .sign-sheet .input,
  .sign-step .page-footer > .button {
    min-height: var(--target);
    padding-block: 0;
  }
  .sign-sheet .second-factor-part > :is(.button, .callout):first-child {
    min-height: 60px;
    padding-block: var(--space-1);
  }
  .sign-step .page-footer {
    padding-block: var(--space-1) calc(var(--space-1) + var(--page-safe-bottom));
  }
}
