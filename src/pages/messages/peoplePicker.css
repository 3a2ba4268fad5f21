.checkbox.person-choice {
  align-items: center;
  gap: var(--space-3);
  padding: 9px var(--gutter);
}
.person-choice + .person-choice {
  border-top: 1px solid var(--line);
}
.person-choice:has(:checked) {
  background-color: var(--selected);
}
.person-choice:active {
  background-image: linear-gradient(var(--pressed) 0 0);
}
.checkbox.person-choice > .avatar {
  flex: none;
}
.person-choice b {
  font-weight: 600;
}
