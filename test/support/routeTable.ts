import type { BackendClient } from './backendClient';

export type DocumentedRoute = Awaited<ReturnType<typeof listRoutes>>[number];

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: { properties?: object } }> };
}

/** Lists the server's routes from its OpenAPI document. */
export async function listRoutes({ publicApi }: BackendClient) {
  const paths: Record<string, Record<string, Operation>> = (await publicApi.get('/openapi.json'))
    .body.paths;
  return Object.entries(paths).flatMap(([pattern, operations]) =>
    Object.entries(operations).map(([operation, { parameters = [], requestBody }]) => {
      const method = operation.toUpperCase();
      return {
        name: `${method} ${pattern}`,
        method,
        pattern,
        queryNames: parameters
          .filter((parameter) => parameter.in === 'query')
          .map(({ name }) => name),
        bodyFieldNames: Object.keys(
          requestBody?.content['application/json']?.schema.properties ?? {},
        ),
        /** Substitutes `value` for every path parameter. */
        createPath: (value: string) => pattern.replace(/{.+?}/g, value),
      };
    }),
  );
}
