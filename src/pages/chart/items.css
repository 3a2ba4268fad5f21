.item-detail {
  margin-top: 1px;
  font-size: var(--text-small);
}
.item-preview {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.item-origin {
  margin-top: 2px;
  color: var(--ink-soft);
  font-size: var(--text-caption);
}
.item-allergy .row-title {
  color: var(--danger);
}
.item-retracted .row-title {
  text-decoration: line-through;
}
