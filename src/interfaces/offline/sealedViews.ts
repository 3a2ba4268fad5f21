import { sealedView, type SealedView } from '../../models/offline/sealedView';

const PREFIX = 'sealed-view ';

/** Keeps a view past the end of a browser's page. One entry each, so that tabs cannot overwrite one another's. */
export function keepSealedView(id: string, sealed: SealedView): void {
  localStorage.setItem(PREFIX + id, JSON.stringify(sealed));
}

export function dropSealedView(id: string): void {
  localStorage.removeItem(PREFIX + id);
}

/** What this browser holds, whoever left it, by id. */
export function keptSealedViews(): [string, SealedView][] {
  return Object.entries<string>(localStorage)
    .filter(([name]) => name.startsWith(PREFIX))
    .map(([name, text]) => [name.slice(PREFIX.length), sealedView.parse(JSON.parse(text))]);
}
