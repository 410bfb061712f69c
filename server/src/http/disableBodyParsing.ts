import type { FastifyInstance } from 'fastify';

/** Makes the routes of one plugin accept any content type and leave the body unread. */
export function disableBodyParsing(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
}
