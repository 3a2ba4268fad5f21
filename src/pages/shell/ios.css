/* Where an iPhone's manners differ from Material's, which the kit follows. */

/* The edge swipe is Ionic's there, not the browser's. */
:root.ios,
.ios body {
  overscroll-behavior-x: none;
}

@container page (min-width: 16rem) {
  .ios .page-header:not(.page-header-root) .page-titles {
    text-align: center;
  }
  /* Balances the Back button. */
  .ios .page-header:not(.page-header-root) .page-titles:last-child {
    margin-inline-end: var(--target);
  }
}

.ios .icon-button.add-button {
  border-radius: 50%;
}
.ios .sheet-alert {
  text-align: center;
}
