.profile .row-title {
  font-size: var(--text-large);
}
.profile .facts {
  padding-top: var(--space-1);
}
.profile-actions {
  padding: 0 var(--gutter) var(--space-4);
}
.profile-actions .button {
  flex: 1 1 auto;
}
