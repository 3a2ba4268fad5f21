import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test';
import { createThread, listMessages, sendMessage } from '../../src/interfaces/contract/messages';
import type { Message } from '../../src/models/messages/message';
import type { Api } from './api';
import { screen } from './screens';

export interface TestThread {
  id: string;
  path: string;
  subject: string;
  /** Sends as its starter. */
  say: (body: string, urgent?: boolean) => Promise<Message>;
  /** The texts that the server holds. */
  stored: () => Promise<string[]>;
}

export async function startThread(
  api: Api,
  body: { member_ids: string[]; subject: string; patient_id?: string },
): Promise<TestThread> {
  const { id } = await api(createThread, { body });
  const params = { id };
  return {
    id,
    subject: body.subject,
    path: `/messages/thread/${id}`,
    say: (text, urgent) => api(sendMessage, { params, body: { body: text, urgent } }),
    stored: async () => (await api(listMessages, { params, query: {} })).items.map((message) => message.body),
  };
}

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
  await expect.poll(() => line.handshakes).toBe(1);
  return line;
}
