import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { createThread, listUnread } from '../../../src/interfaces/contract/messages';
import { startTestServer, type Person } from '../../testing/server';
import { lockThread } from './queries';
import { store } from './sending';

const server = await startTestServer();
afterAll(server.close);

async function threadOf(starter: Person, other: Person): Promise<string> {
  return (await starter.call(createThread, { body: { member_ids: [other.id] } })).id;
}

const say = ({ actor }: Person, thread_id: string, body: string) =>
  store(server.platform.database, { id: randomUUID(), thread_id, body, urgent: false, sender: actor });

it('stores messages that share a commit in order, each as its own sender', async () => {
  const { staff, provider, transact } = await server.newPractice();
  const threads = [await threadOf(staff, provider), await threadOf(staff, provider)];
  const wanted = Array.from({ length: 12 }, (_, index) => ({
    sender: index % 3 ? staff : provider,
    thread_id: threads[index % 2] as string,
    body: `Message ${index}`,
    seq: Math.floor(index / 2) + 1,
  }));

  const sent = await Promise.all(wanted.map(({ sender, thread_id, body }) => say(sender, thread_id, body)));

  expect(sent).toMatchObject(wanted.map(({ sender, ...rest }) => ({ ...rest, sender_id: sender.id })));
  const events = await transact((tx) =>
    tx.db.selectFrom('audit_event').select(['entity_id', 'actor_id']).where('action', '=', 'send').execute(),
  );
  expect(new Map(events.map(({ entity_id, actor_id }) => [entity_id, actor_id]))).toEqual(
    new Map(sent.map(({ id, sender_id }) => [id, sender_id])),
  );
});

it('counts the messages of one commit for everyone but their own senders', async () => {
  const { staff, provider } = await server.newPractice();
  const thread_id = await threadOf(staff, provider);
  await Promise.all([staff, staff, provider, staff, provider].map((who) => say(who, thread_id, 'Hello')));

  expect((await staff.call(listUnread)).items).toMatchObject([{ thread_id, unread_count: 2 }]);
  expect((await provider.call(listUnread)).items).toMatchObject([{ thread_id, unread_count: 3 }]);
});

it('refuses a non-member and a deactivated member, and stores the rest of their group once', async () => {
  const { staff, provider, admin, transact } = await server.newPractice();
  const thread = await threadOf(staff, provider);
  await transact((tx) =>
    tx.db.updateTable('app_user').set({ active: false }).where('id', '=', provider.id).execute(),
  );

  const outcomes = await Promise.allSettled(
    [staff, staff, admin, provider, staff].map((who) => say(who, thread, 'Hello')),
  );

  expect(outcomes.map((each) => (each.status === 'rejected' ? each.reason.status : 201))).toEqual([
    201, 201, 404, 423, 201,
  ]);
  const stored = await transact((tx) => tx.db.selectFrom('message').select('seq').orderBy('seq').execute());
  expect(stored).toEqual([{ seq: 1 }, { seq: 2 }, { seq: 3 }]);
});

it('sends in other threads while one is locked', async () => {
  const { staff, provider } = await server.newPractice();
  const [locked, free] = [await threadOf(staff, provider), await threadOf(staff, provider)];

  const { waiting } = await provider.transact(async (tx) => {
    await lockThread(tx, locked);
    const blocked = say(staff, locked, 'Later');
    expect(await say(staff, free, 'Now')).toMatchObject({ body: 'Now' });
    return { waiting: blocked };
  });

  expect(await waiting).toMatchObject({ body: 'Later', seq: 1 });
});
