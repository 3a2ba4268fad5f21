import { once } from 'node:events';
import { createServer } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { stuckJobsOf } from '../jobs/stuckJobs';
import { OperatorError } from '../operatorError';
import type { Platform } from '../platform';

/** Prometheus metrics, on a loopback port of their own, so that no proxy rule can publish them by accident. */
export async function serveMetrics(http: FastifyInstance, platform: Platform, port: number): Promise<void> {
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });

  const requests = new Histogram({
    name: 'practice_request_seconds',
    help: 'Time to answer a request, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
    registers,
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? '', status: statusCode }, elapsedTime / 1000);
    done();
  });

  const sockets = new Gauge({ name: 'practice_sockets', help: 'Connected apps', registers });
  const database = new Gauge({
    name: 'practice_database_up',
    help: '1 when the database answers',
    registers,
  });
  const jobs = new Gauge({
    name: 'practice_stuck_jobs',
    help: 'Jobs that are overdue, or that failed in the last day',
    labelNames: ['job'],
    registers,
  });
  async function measure(): Promise<string> {
    const stuck = await stuckJobsOf(platform.database).catch(() => undefined);
    sockets.set(platform.sockets.io.engine.clientsCount);
    database.set(stuck ? 1 : 0);
    jobs.reset();
    for (const { name, overdue, failed } of stuck ?? []) jobs.set({ job: name }, overdue + failed);
    return register.metrics();
  }

  const server = createServer((_request, response) => {
    void measure().then((text) => response.setHeader('Content-Type', register.contentType).end(text));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening').catch(() => {
    throw new OperatorError(`METRICS_PORT ${port} is already in use.`);
  });
  http.addHook('onClose', () => void server.close());
}
