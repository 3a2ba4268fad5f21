.door {
  --sheet-inset: 0px;
  --sheet-edge: 1px;
  --sheet-radius: var(--radius-control);
  position: absolute;
  z-index: 2;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow-y: auto;
  background: var(--surface);
  container: door / size;
}
.door-band {
  display: grid;
  gap: var(--space-5);
  padding: calc(var(--space-5) + var(--safe-top)) max(var(--space-5), (100% - 26rem) / 2) var(--space-5);
  background: var(--chrome);
  color: var(--on-chrome);
}
.door-brand {
  display: flex;
  align-items: center;
  gap: var(--space-2);
  font-size: min(1em, 24px);
  font-weight: 600;
}
.door-titles h1 {
  font-size: min(1.75rem, 36px);
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
.door-titles p {
  margin-block: var(--space-1);
  color: var(--on-chrome-soft);
}
.door-body {
  display: grid;
  flex: 1 0 auto;
  grid-template-columns: minmax(0, 1fr);
  padding: var(--space-5) max(var(--space-5), (100% - 26rem) / 2) calc(var(--space-5) + var(--safe-bottom));
}
.door-body > .stack {
  align-self: start;
}
.door-body > .stack:has(.pin-pad) {
  align-self: center;
}
.door .error-summary .callout,
.door .section-heading,
.door .section-note {
  margin-inline: 0;
  padding-inline: 0;
}
.door .error-summary .callout {
  margin: 0;
  padding-inline: var(--space-3);
}
.door .section-heading {
  padding-top: 0;
}

/* With large text on a small phone, the whole PIN pad must be in reach without scrolling. */
@container door (max-height: 20rem) {
  .door-brand {
    display: none;
  }
  .door-band {
    padding-block: calc(var(--space-3) + var(--safe-top)) var(--space-3);
  }
  .door-titles p {
    font-size: min(1em, 22px);
  }
}

@media (min-width: 62em) {
  .door {
    flex-direction: row;
    overflow: hidden;
  }
  .door-band {
    flex: 0 0 40%;
    grid-template-rows: 1fr auto 1fr;
    align-items: start;
    padding: 48px;
  }
  .door-titles h1 {
    font-size: 2.5rem;
  }
  .door-body {
    flex: 1 1 0;
    overflow-y: auto;
    padding-block: 48px;
    padding-inline: max(var(--space-5), (60% - 26rem) / 2);
  }
  .door-body > .stack {
    align-self: center;
  }
}

.door-choices {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
