export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8091);
export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8090);

const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432';

/** Settings for a development server on loopback, with a database apart from the developer's. */
export function createServerEnvironment(port: number, databaseName = 'irongall_e2e') {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = databaseName;
  return { BIND_ADDRESS: `127.0.0.1:${port}`, DATABASE_URL: databaseUrl.href };
}
