import { createStore } from '../../models/common/store';
import { useStore } from './useStore';

export type Appearance = 'system' | 'light' | 'dark';

const KEY = 'appearance';
const saved = localStorage.getItem(KEY);
const appearance = createStore<Appearance>(saved === 'light' || saved === 'dark' ? saved : 'system');

/** Keeps the theme in step with the user's choice, or with the device when there is none. */
export function applyAppearance(): void {
  const deviceIsDark = matchMedia('(prefers-color-scheme: dark)');
  function apply(): void {
    const choice = appearance.get();
    document.documentElement.classList.toggle(
      'dark',
      choice === 'system' ? deviceIsDark.matches : choice === 'dark',
    );
  }
  apply();
  appearance.subscribe(apply);
  deviceIsDark.addEventListener('change', apply);
}

function choose(choice: Appearance): void {
  localStorage.setItem(KEY, choice);
  appearance.set(choice);
}

export function useAppearance(): [Appearance, (choice: Appearance) => void] {
  return [useStore(appearance), choose];
}
