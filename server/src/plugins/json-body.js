import fastifyPlugin from 'fastify-plugin';

/** Many HTTP clients label every POST or DELETE as JSON, including those that have no body. */
async function jsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export default fastifyPlugin(jsonBody);
