import { useEffect, useState } from 'react';
import { createStore } from '../../models/common/store';

/** Takes the search box's text to the New patient screen. An address would put it in the browser's history. */
export const searchedFor = createStore('');

/** The text that was handed over for this visit to the screen, and for no later one. */
export function useSearchedFor(): string {
  const [text] = useState(searchedFor.get);
  useEffect(() => searchedFor.set(''), []);
  return text;
}
