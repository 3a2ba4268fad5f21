import { useCallback, useEffect, useId } from 'react';
import { createStore } from '../../models/common/store';
import { confirm } from './confirm';

interface UnsavedForm {
  id: string;
  /** The address of its screen, which another screen or tab may be covering. */
  path: string;
}

/** Says of a screen's address whether a move closes that screen. */
type Closes = (path: string) => boolean;

export const unsavedForms = createStore<readonly UnsavedForm[]>([]);

/** The address of the screen on top. When the browser goes back, `location` has changed before anything can ask. */
export const shownPath = createStore('');

const topScreen: Closes = (path) => path === shownPath.get();
export const everyScreen: Closes = () => true;

export function losesTyping(closes: Closes = topScreen): boolean {
  return unsavedForms.get().some(({ path }) => closes(path));
}

/** Ionic keeps a closed screen mounted, so its form has to be struck off. */
export function forgetForms(closes: Closes = topScreen): void {
  unsavedForms.set(unsavedForms.get().filter(({ path }) => !closes(path)));
}

export function confirmDiscard(covered = false): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: covered
      ? 'A form that you left open on another screen has not been saved.'
      : 'What you entered here has not been saved.',
    action: 'Discard',
    cancel: covered ? 'Cancel' : 'Keep editing',
    danger: true,
  });
}

/** Runs a move that closes screens, asking first if that would lose typing. */
export function whenFreeToLeave(leave: () => void, closes: Closes = topScreen): void {
  if (!losesTyping(closes)) return leave();
  void confirmDiscard(!losesTyping()).then((discard) => {
    if (!discard) return;
    forgetForms(closes);
    leave();
  });
}

/** Makes closing the screen ask first while `dirty`. The returned function lifts that at once. */
export function useUnsavedChanges(dirty: boolean): () => void {
  const id = useId();
  const release = useCallback(
    () => unsavedForms.set(unsavedForms.get().filter((form) => form.id !== id)),
    [id],
  );
  useEffect(() => {
    if (!dirty) return;
    unsavedForms.set([...unsavedForms.get(), { id, path: shownPath.get() }]);
    return release;
  }, [dirty, id, release]);
  return release;
}
