import { useCallback, useEffect, useId } from 'react';
import { createStore } from '../../models/common/store';
import { confirm } from './confirm';
import { usePageVisible } from './usePageVisible';

/** The visible forms that hold typing which has not been saved. */
export const unsavedForms = createStore<readonly string[]>([]);

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    danger: true,
  });
}

/** Runs a move that closes the screen, asking first if that would lose typing. */
export function whenFreeToLeave(leave: () => void): void {
  if (unsavedForms.get().length === 0) return leave();
  void confirmDiscard().then((discard) => {
    if (!discard) return;
    unsavedForms.set([]);
    leave();
  });
}

/** Makes leaving the screen ask first while `dirty`. The returned function lifts that at once. */
export function useUnsavedChanges(dirty: boolean): () => void {
  const id = useId();
  const guarded = usePageVisible() && dirty;
  const release = useCallback(() => unsavedForms.set(unsavedForms.get().filter((form) => form !== id)), [id]);
  useEffect(() => {
    if (!guarded) return;
    unsavedForms.set([...unsavedForms.get(), id]);
    return release;
  }, [guarded, id, release]);
  return release;
}
