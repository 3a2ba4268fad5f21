import type { FastifyReply } from 'fastify';

/** Makes a browser save the reply under this name. */
export function saveAs(reply: FastifyReply, name: string): void {
  reply.header('content-disposition', `attachment; filename="${name}"`);
}
