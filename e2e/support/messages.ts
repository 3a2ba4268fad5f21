import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { createThread, listMessages, sendMessage } from '../../src/interfaces/contract/messages';
import type { Message } from '../../src/models/messages/message';
import type { AccountKey } from './demo';
import { test as base } from './fixtures';
import { screen } from './screens';

export interface TestThread {
  id: string;
  path: string;
  subject: string;
  /** Sends as `staff`. */
  say: (body: string, urgent?: boolean) => Promise<Message>;
  /** The texts that the server holds. */
  stored: () => Promise<string[]>;
}

/** `threadWith` starts a thread of the running test's own, between `staff` and one colleague. */
export const test = base.extend<{
  threadWith: (colleague: AccountKey, patient_id?: string) => Promise<TestThread>;
}>({
  threadWith: ({ apiAs, demo }, provide, { line }) =>
    provide(async (colleague, patient_id) => {
      const api = await apiAs('staff');
      const subject = `Thread ${line}`;
      const { id } = await api(createThread, {
        body: { member_ids: [demo.accounts[colleague].id], subject, patient_id },
      });
      const params = { id };
      return {
        id,
        subject,
        path: `/messages/thread/${id}`,
        say: (body, urgent) => api(sendMessage, { params, body: { body, urgent } }),
        stored: async () => (await api(listMessages, { params, query: {} })).items.map(({ body }) => body),
      };
    }),
});

export const BANNER = /Offline, showing data from \d\d:\d\d/;

export const composer = (page: Page): Locator =>
  screen(page).getByRole('textbox', { name: 'Message', exact: true });
export const sendButton = (page: Page): Locator =>
  screen(page).getByRole('button', { name: 'Send', exact: true });
export const bubbles = (page: Page): Locator => screen(page).locator('.bubble p');
export const threadRow = (page: Page, text: string): Locator =>
  page.locator('.thread-row:visible').filter({ hasText: text });

export async function send(page: Page, text: string): Promise<void> {
  await composer(page).fill(text);
  await sendButton(page).click();
}

export interface SocketLine {
  /** Sees each frame on its way, and loses it by returning false. */
  passes: (frame: string, direction: 'up' | 'down') => boolean;
  /** While false, new sockets get no answer. */
  open: boolean;
  /** Puts this token into the next handshake. */
  nextToken?: string;
  handshakes: number;
  cut: () => Promise<void>;
  /** Ends the socket with the packet that the server sends when its token expires. */
  expire: () => void;
}

/** Puts a faulty line between the page and the server's socket, and reloads so that the app uses it. */
export async function tapSocket(page: Page): Promise<SocketLine> {
  let ends: WebSocketRoute[] = [];
  const line: SocketLine = {
    passes: () => true,
    open: true,
    handshakes: 0,
    expire: () => ends[0]?.send('41'),
    cut: async () => void (await Promise.all(ends.map((end) => end.close()))),
  };
  await page.routeWebSocket(/socket\.io/, async (app) => {
    while (!line.open) await sleep(50);
    const server = app.connectToServer();
    ends = [app, server];
    app.onMessage((frame) => {
      const text = String(frame);
      const token = text.startsWith('40') ? line.nextToken : undefined;
      if (token) line.nextToken = undefined;
      if (line.passes(text, 'up')) server.send(token ? `40${JSON.stringify({ token })}` : frame);
    });
    server.onMessage((frame) => {
      if (String(frame).startsWith('40')) line.handshakes += 1;
      if (line.passes(String(frame), 'down')) app.send(frame);
    });
  });
  await page.reload();
  await test.expect.poll(() => line.handshakes).toBe(1);
  return line;
}
