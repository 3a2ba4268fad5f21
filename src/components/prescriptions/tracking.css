.tracker {
  margin: 0;
  padding: var(--space-4) var(--gutter) 0;
  list-style: none;
}
.tracker li {
  position: relative;
  display: flex;
  gap: var(--space-3);
  padding-bottom: var(--space-4);
}
.tracker li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 25px auto 3px 10px;
  border-inline-start: 2px solid var(--line);
}
.tracker .icon {
  flex: none;
  color: var(--accent);
  font-size: 22px;
}
.tracker-current,
.tracker-problem,
.tracker-done:last-child {
  font-weight: 650;
}
.tracker .tracker-problem,
.tracker .tracker-problem .icon {
  color: var(--danger);
}
.tracker .tracker-ahead,
.tracker .tracker-ahead .icon {
  color: var(--ink-soft);
}
.tracker-detail,
.request-born,
.request-where,
.fact-aside {
  color: var(--ink-soft);
  font-size: var(--text-small);
  font-weight: 400;
}
.tracker-problem .tracker-detail {
  color: var(--ink);
}
.request-born {
  display: inline-block;
}
.fact-aside {
  display: block;
}
.request-problem {
  color: var(--danger);
}
.request-marks {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-1);
  margin-top: 6px;
}
.request-marks:empty {
  display: none;
}
.tracker-drug {
  padding: var(--space-4) var(--gutter) 0;
  font-size: var(--text-large);
}
