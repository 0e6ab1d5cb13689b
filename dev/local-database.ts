/** Returns the URL of `databaseName` on the server at DATABASE_URL, or on the local PostgreSQL when that is not set. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}
