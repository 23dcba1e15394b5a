import type { BackendClient } from './backendClient';

/** Lists the server's routes from its OpenAPI document. */
export async function listRoutes({ publicApi }: BackendClient) {
  const paths: Record<string, object> = (await publicApi.get('/openapi.json')).body.paths;
  return Object.entries(paths).flatMap(([pattern, operations]) =>
    Object.keys(operations).map((operation) => {
      const method = operation.toUpperCase();
      return {
        name: `${method} ${pattern}`,
        method,
        /** Substitutes `value` for every path parameter. */
        createPath: (value: string) => pattern.replace(/{.+?}/g, value),
      };
    }),
  );
}
