import { request } from "@playwright/test";

/** Metro's first build takes minutes, which must not count towards a test's timeout. */
export default async function buildBundle(config) {
  const server = await request.newContext({ baseURL: config.webServer.url, timeout: 20 * 60_000 });
  const html = await (await server.get("/")).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)[1];
  await server.get(bundlePath, { failOnStatusCode: true });
  await server.dispose();
}
