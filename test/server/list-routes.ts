import { z } from 'zod';
import { parseBody, TestClient } from './test-client.ts';

const operationSchema = z.object({ requestBody: z.unknown().optional() });
const documentSchema = z.object({ paths: z.record(z.string(), z.record(z.string(), operationSchema)) });

export interface Route {
  /** Such as `DELETE /stories/{id}`. */
  name: string;
  method: string;
  path: string;
  hasBody: boolean;
}

/** Every route, according to `GET /openapi.json`. */
export async function listRoutes(server: { url: string }): Promise<Route[]> {
  const { paths } = parseBody(await new TestClient(server).get('/openapi.json'), documentSchema);
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      hasBody: requestBody !== undefined,
    })),
  );
}
