import Bowser from 'bowser';
import type { FastifyRequest } from 'fastify';
import type { ClientKind } from '../../../src/models/signin/account';

export interface Client {
  client: ClientKind;
  device_name?: string;
}

/** Names a device well enough to pick it out of a list: "Chrome on Windows", "App on iOS". */
export function clientOf(request: FastifyRequest, client: ClientKind): Client {
  const agent = request.headers['user-agent']?.slice(0, 400);
  if (client === 'api' || !agent) return { client };
  const { browser, os } = Bowser.parse(agent);
  const program = client === 'phone' ? 'App' : browser.name || 'Browser';
  return { client, device_name: (os.name ? `${program} on ${os.name}` : program).slice(0, 60) };
}
