import { dehydrate, QueryClient } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { CACHE_LIFETIME_MS } from '../../models/offline/fetchAhead';
import { createMemoryStore } from '../device/web/memoryStore';
import { openCacheStorage, type CacheStorage } from './cacheStorage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function phone() {
  const store = createMemoryStore();
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const open = (owner: string): CacheStorage =>
    openCacheStorage(store, owner, (error) => expect.unreachable(String(error)));
  return {
    store,
    client,
    open,
    async save(storage: CacheStorage) {
      await storage.persistClient({ timestamp: Date.now(), buster: '', clientState: dehydrate(client) });
      await vi.advanceTimersByTimeAsync(1_000);
    },
    restart: async (owner: string) =>
      (await open(owner).restoreClient())?.clientState.queries.map(({ state }) => state.data),
  };
}

it('gives its owner their replies after a restart, and erases them when someone else opens it', async () => {
  const { store, client, open, save, restart } = phone();
  client.setQueryData(['schedule'], 'Monday');
  await save(open('ana'));
  expect(await restart('ana')).toEqual(['Monday']);
  expect(await restart('bo')).toEqual([]);
  expect(await store.keys()).toEqual([]);
});

it('expires each reply by its own age', async () => {
  const { store, client, open, save, restart } = phone();
  client.setQueryData(['old'], 'old');
  vi.advanceTimersByTime(CACHE_LIFETIME_MS - 60_000);
  client.setQueryData(['new'], 'new');
  await save(open('ana'));
  vi.advanceTimersByTime(60_000);
  expect(await restart('ana')).toEqual(['new']);
  expect(await store.keys()).toHaveLength(1);
});

it('writes only what changed, and removes what has gone or outgrown the store', async () => {
  const { store, client, open, save, restart } = phone();
  const storage = open('ana');
  for (const name of ['same', 'changed', 'gone', 'huge']) client.setQueryData([name], name);
  await save(storage);

  const writes = vi.spyOn(store, 'set');
  client.setQueryData(['changed'], 'again');
  client.setQueryData(['huge'], 'x'.repeat(1_000_000));
  client.removeQueries({ queryKey: ['gone'] });
  await save(storage);
  expect(writes).toHaveBeenCalledTimes(1);
  expect(await restart('ana')).toEqual(['same', 'again']);
});

it('writes nothing after it is closed, as at sign-out', async () => {
  const { store, client, open, save } = phone();
  const storage = open('ana');
  client.setQueryData(['chart'], 'Rivera');
  const saving = save(storage);
  storage.close();
  await saving;
  expect(await store.keys()).toEqual([]);
});
