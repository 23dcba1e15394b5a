import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import Joi from 'joi';

const errorResponse = {
  description: 'An error, with a reason that can be shown to the customer',
  type: 'object',
  properties: { reason: { type: 'string' } },
  required: ['reason'],
};

function convertJoiSchemas(routeSchema: FastifySchema = {}): FastifySchema {
  return Object.fromEntries(
    Object.entries(routeSchema).map(([part, value]) => [
      part,
      Joi.isSchema(value)
        ? value['~standard'].jsonSchema.input({ target: 'draft-2020-12' })
        : value,
    ]),
  );
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bluewren API', version: '1.0.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...convertJoiSchemas(schema),
        security: route.config?.isPublic ? [] : [{ sessionToken: [] }],
        response: { '2xx': { description: 'Success' }, default: errorResponse },
      },
    }),
  });
  app.get(
    '/openapi.json',
    { config: { isPublic: true }, schema: { summary: 'Get this document' } },
    async () => app.swagger(),
  );
}
