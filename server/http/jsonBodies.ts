import type { FastifyInstance } from 'fastify';
import { invalid } from '../../src/models/common/errors';
import { isNestedBeyond, MAX_BODY_DEPTH } from '../../src/models/common/limits';

/** Accepts JSON and nothing else, which also keeps another site's form from posting here. */
export function acceptJson(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients label an empty POST as JSON.
    if (!text) return done(null);
    void parse(request, text, (error, body: unknown) => {
      if (error) done(invalid({ body: 'The body is not valid JSON' }));
      else if (isNestedBeyond(body, MAX_BODY_DEPTH))
        done(invalid({ body: `The body is nested over ${MAX_BODY_DEPTH} deep` }));
      else done(null, body);
    });
  });
}
