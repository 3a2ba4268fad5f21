/** A browser's tabs share one cookie, so what happens to the sign-in in one happens in all. */
export type TabNews =
  { type: 'opened' | 'locked' } | { type: 'ended'; notice: string | null } | { type: 'held'; until: number };

const channel = new BroadcastChannel('sign-in');

export function tellOtherTabs(news: TabNews): void {
  channel.postMessage(news);
}

export function onTabNews(listener: (news: TabNews) => void): () => void {
  const relay = ({ data }: MessageEvent<TabNews>): void => listener(data);
  channel.addEventListener('message', relay);
  return () => channel.removeEventListener('message', relay);
}
