import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import Type from 'typebox';
import { ErrorBody } from '../schemas.js';

const ERROR_RESPONSES = { '4xx': Type.Ref('Error'), '5xx': Type.Ref('Error') };

/** Documents what the error handler and the authentication hook add to every route. */
function describeRoute({ url, schema, route }) {
  return {
    url,
    schema: {
      ...schema,
      ...(route.config?.isPublic && { security: [] }),
      response: { ...schema?.response, ...ERROR_RESPONSES },
    },
  };
}

/** Collects the route schemas; `app.swagger()` returns the document. No route serves it. */
async function openapi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Family Legacy Vault API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: describeRoute,
    convertConstToEnum: false,
    refResolver: { buildLocalReference: (schema) => schema.$id },
  });
  app.addSchema(ErrorBody);
}

export default fastifyPlugin(openapi);
