.authenticator-key {
  display: grid;
  justify-items: center;
  gap: var(--space-2);
  text-align: center;
}
/* Scanners need dark on light, whatever the theme. */
.authenticator-key svg {
  width: min(100%, 212px);
  border: 1px solid var(--line);
  border-radius: var(--radius-control);
  background: white;
  fill: black;
}
.authenticator-key code,
.recovery-codes {
  padding: var(--space-2) var(--space-3);
  border-radius: var(--radius-control);
  background: var(--sunken);
  font-family: var(--font-mono);
  font-size: var(--text-small);
  text-wrap: balance;
  user-select: all;
}
.recovery-codes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr));
  gap: var(--space-1) var(--space-4);
  margin: 0;
  padding-block: var(--space-3);
  list-style: none;
  text-align: center;
}
