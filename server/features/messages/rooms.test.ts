import { afterAll, expect, it } from 'vitest';
import { createThread, sendMessage } from '../../../src/interfaces/contract/messages';
import { practiceRoom, threadRoom } from '../../realtime/rooms';
import { listenAs } from '../../testing/listener';
import { startTestServer } from '../../testing/server';

const server = await startTestServer();
afterAll(server.close);

const roomsOf = ({ socket }: Awaited<ReturnType<typeof listenAs>>): string[] => [
  ...(server.platform.sockets.io.sockets.sockets.get(socket.id ?? '')?.rooms ?? []),
];

it("joins a socket to its practice's and its threads' rooms, those started later included", async () => {
  const { staff, provider, admin, practice } = await server.newPractice();
  const start = async ({ id }: { id: string }): Promise<string> =>
    threadRoom((await staff.call(createThread, { body: { member_ids: [id] } })).id);
  const [earlier, others] = [await start(provider), await start(admin)];
  const listener = await listenAs(provider);
  await expect.poll(() => roomsOf(listener)).toContain(earlier);
  const later = await start(provider);
  await expect.poll(() => roomsOf(listener)).toContain(later);
  expect(roomsOf(listener)).toContain(practiceRoom(practice.id));
  expect(roomsOf(listener)).not.toContain(others);
});

it('delivers nothing to someone whose removal was never announced', async () => {
  const { staff, provider, admin, transact } = await server.newPractice();
  const { id } = await staff.call(createThread, { body: { member_ids: [provider.id, admin.id] } });
  const [removed, kept] = await Promise.all([listenAs(provider), listenAs(admin)]);
  await expect.poll(() => roomsOf(removed)).toContain(threadRoom(id));
  await transact((tx) => tx.db.deleteFrom('thread_member').where('user_id', '=', provider.id).execute());

  await staff.call(sendMessage, { params: { id }, body: { body: 'For members only' } });
  await expect.poll(() => kept.heard('message:new')).toHaveLength(1);
  expect(roomsOf(removed)).not.toContain(threadRoom(id));
  expect(removed.heard('message:new')).toEqual([]);
});
