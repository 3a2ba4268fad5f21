import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';
import { expect, it, onTestFinished } from 'vitest';
import type { ClientEvents, ServerEvents } from '../../../src/interfaces/contract/events';
import { createThread, listMessages } from '../../../src/interfaces/contract/messages';
import type { Message } from '../../../src/models/messages/message';
import { timelineOf, withChanges, withMessage, type Timeline } from '../../../src/models/messages/timeline';
import { startPrivatePostgres } from '../../db/private/privatePostgres';
import { oneAtATime } from '../../realtime/oneAtATime';
import { callerFor } from '../../testing/caller';
import { startServe } from '../../testing/command';
import { startTestServer } from '../../testing/server';
import { Teardown } from '../../teardown';

const SENDERS = 8;
const EACH = 250;

/** A member's phone: the app's own timeline rules, fed by a real socket and real catch-up calls. */
class Phone {
  /** Each message as it joined the unbroken run. */
  readonly shown: Message[] = [];
  /** The numbers that came over the socket. */
  readonly pushed: number[] = [];
  resyncs = 0;
  readonly socket: Socket<ServerEvents, ClientEvents>;
  private timeline = timelineOf({ items: [], cursor: 0, has_more: false });
  private closed = false;

  constructor(
    private readonly url: string,
    private readonly token: string | undefined,
    private readonly thread_id: string,
  ) {
    const catchUp = oneAtATime(() => this.fetchChanges());
    this.socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: 1_000,
    });
    this.socket.on('connect', catchUp);
    this.socket.on('connect_error', () => setTimeout(() => this.closed || this.socket.connect(), 200));
    this.socket.on('resync', () => {
      this.resyncs += 1;
      catchUp();
    });
    this.socket.on('message:new', (message) => {
      this.pushed.push(message.seq);
      this.show(withMessage(this.timeline, message));
      if (this.timeline.cursor < message.seq) catchUp();
    });
  }

  private show(next: Timeline): void {
    this.shown.push(...next.messages.filter(({ seq }) => seq > this.timeline.cursor && seq <= next.cursor));
    this.timeline = next;
  }

  private async fetchChanges(): Promise<void> {
    while (!this.closed) {
      const input = { params: { id: this.thread_id }, query: { after: this.timeline.cursor } };
      const page = await callerFor(this.url, this.token)
        .call(listMessages, input)
        .catch(() => sleep(200));
      if (page) this.show(withChanges(this.timeline, page));
      if (page && !page.has_more) return;
    }
  }

  /** Sends again under the same id until it is acknowledged, as a person tapping "Send again" would. */
  async send(body: string): Promise<Message> {
    const message = { id: randomUUID(), thread_id: this.thread_id, body };
    while (!this.closed) {
      const reply = await this.socket
        .timeout(10_000)
        .emitWithAck('message:send', message)
        .catch(() => undefined);
      if (reply?.ok) return reply.message;
      if (reply && reply.error.status !== 503) throw new Error(`Refused with ${reply.error.status}`);
      await sleep(100);
    }
    throw new Error('The test has ended');
  }

  close(): void {
    this.closed = true;
    this.socket.close();
  }
}

it('delivers 2,000 messages from eight senders once and in order, through two processes, a database crash and a killed server', async () => {
  const teardown = new Teardown();
  onTestFinished(() => teardown.run(), 60_000);
  const folder = mkdtempSync(join(tmpdir(), 'practice-restart-'));
  teardown.add(() => rmSync(folder, { recursive: true }));
  // A PostgreSQL of its own, since the other test files would not survive the crash.
  const postgres = await startPrivatePostgres(folder, process.env.POSTGRES_BIN);
  teardown.add(() => postgres.stop());
  const settings = { DATABASE_URL: postgres.url, DATA_DIR: folder };

  const setUp = await startTestServer({ settings });
  const { practice, transact } = await setUp.newPractice();
  const people = Array.from({ length: SENDERS }, (_, n) => ({
    practice_id: practice.id,
    full_name: `Sender ${n}`,
    email: `sender${n}@example.org`,
    role: 'staff' as const,
  }));
  const users = await transact((tx) => tx.db.insertInto('app_user').values(people).returningAll().execute());
  const members = await Promise.all(users.map((user) => setUp.signIn(user)));
  const thread = await members[0]?.call(createThread, { body: { member_ids: users.map(({ id }) => id) } });
  await setUp.close();

  async function serve(PORT = '0'): ReturnType<typeof startServe> {
    const server = await startServe({ ...settings, PORT });
    teardown.add(() => server.child.kill('SIGKILL') && server.exited);
    return server;
  }
  const [first, second] = await Promise.all([serve(), serve()]);
  const phones = members.map(
    ({ token }, n) => new Phone((n % 2 ? second : first).url, token, thread?.id ?? ''),
  );
  teardown.add(() => phones.forEach((phone) => phone.close()));
  await expect.poll(() => phones.every(({ socket }) => socket.connected)).toBe(true);

  const acknowledged: Message[] = [];
  const faults: Promise<unknown>[] = [];
  await Promise.all(
    phones.map(async (phone, sender) => {
      for (let line = 0; line < EACH; line += 1) {
        const count = acknowledged.push(await phone.send(`${sender}: ${line}`));
        // SIGQUIT stops PostgreSQL without a checkpoint. It is then started again, and recovers from its log.
        if (count === 1_000)
          process.kill(parseInt(readFileSync(join(folder, 'postgres/postmaster.pid'), 'utf8')), 'SIGQUIT');
        if (count === 1_500) {
          second.child.kill('SIGKILL');
          faults.push(second.exited.then(() => serve(new URL(second.url).port)));
        }
      }
    }),
  );
  await Promise.all(faults);

  const inOrder = acknowledged.toSorted((a, b) => a.seq - b.seq);
  expect(inOrder.map(({ seq }) => seq)).toEqual(Array.from({ length: SENDERS * EACH }, (_, n) => n + 1));
  await expect
    .poll(() => phones.map(({ shown }) => shown.length), { timeout: 60_000 })
    .toEqual(phones.map(() => SENDERS * EACH));
  for (const [sender, { shown, pushed, resyncs }] of phones.entries()) {
    expect(shown).toEqual(inOrder);
    expect(shown.filter(({ sender_id }) => sender_id === users[sender]?.id).map(({ body }) => body)).toEqual(
      Array.from({ length: EACH }, (_, line) => `${sender}: ${line}`),
    );
    expect(pushed).toEqual([...new Set(pushed)].sort((a, b) => a - b));
    expect(pushed.length).toBeGreaterThan(EACH);
    if (sender % 2 === 0) expect(resyncs).toBeGreaterThan(0);
  }
  expect(first.child.exitCode).toBeNull();
}, 300_000);
