import type { JsonClient } from '../../support/backendClient';

export interface DocumentedRoute {
  method: string;
  pathTemplate: string;
  queryNames: string[];
  bodyFieldNames: string[];
}

interface Operation {
  parameters?: { name: string; in: string }[];
  requestBody?: { content: Record<string, { schema: { properties?: object } }> };
}

/** Lists the server's routes from its OpenAPI document. */
export async function listDocumentedRoutes(api: JsonClient): Promise<DocumentedRoute[]> {
  const paths: Record<string, Record<string, Operation>> = (await api.get('/openapi.json')).body
    .paths;
  return Object.entries(paths).flatMap(([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
      method: method.toUpperCase(),
      pathTemplate,
      queryNames: parameters
        .filter((parameter) => parameter.in === 'query')
        .map(({ name }) => name),
      bodyFieldNames: Object.keys(
        requestBody?.content['application/json']?.schema.properties ?? {},
      ),
    })),
  );
}
