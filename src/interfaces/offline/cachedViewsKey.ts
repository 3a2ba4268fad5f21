const SUFFIX = ' views';

/** Where, among a device's drafts, a person's offline views wait for the audit trail. They hold ids only. */
export function cachedViewsKey(user_id: string): string {
  return user_id + SUFFIX;
}

export function holdsCachedViews(key: string): boolean {
  return key.endsWith(SUFFIX);
}
