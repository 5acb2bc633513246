import type { TestServer } from './server';

/** Every route that the server describes, as in `POST /bookings/{id}/accept`. */
export async function routesOf(server: TestServer): Promise<string[]> {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  return Object.entries(paths)
    .flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    )
    .sort();
}
