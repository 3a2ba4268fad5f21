import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '../../src/interfaces/contract/endpoint';
import { notFound } from '../../src/models/common/errors';
import { APP_DIR } from '../packageFiles';

/** Serves the built app, and its index for any screen's address. */
export async function serveApp(server: FastifyInstance): Promise<void> {
  await server.register(fastifyStatic, {
    root: APP_DIR,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      const isHashed = path.includes(`${sep}assets${sep}`);
      void reply.header('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  server.setNotFoundHandler((request, reply) => {
    const isScreen =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      !/^[^?]*\.\w+(\?|$)/.test(request.url);
    if (isScreen) return reply.sendFile('index.html');
    return reply.code(404).header('Cache-Control', 'no-store').send(notFound('Address').toBody());
  });
}
