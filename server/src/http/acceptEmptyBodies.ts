import type { App } from './app';

/** Some HTTP clients send a Content-Type without a body, which Fastify would reject. */
export const acceptEmptyBodies = (app: App): void => {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    const hasBody = Number(headers['content-length']) > 0 || headers['transfer-encoding'] !== undefined;
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });

  // The length of a chunked body is unknown until it has been read.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else parseJson(request, body, done);
  });
};
