import { DEFAULT_ACCOUNT_BYTES } from '../../src/sync/protocol';

export type Config = ReturnType<typeof readConfig>;

export function readDatabaseUrl(environment: NodeJS.ProcessEnv, name: string): string {
  const url = environment[name] ?? '';
  if (/^postgres(ql)?:\/\//.test(url)) return url;
  throw new Error(`${name} must be set to a URL such as postgres://user@localhost/afterbell`);
}

/** Throws an error that names the variable if `environment` has an invalid value. */
export function readConfig(environment: NodeJS.ProcessEnv) {
  function readInteger(name: string, defaultValue: number, min = 1): number {
    const text = environment[name];
    if (!text) return defaultValue;
    if (/^\d{1,15}$/.test(text) && Number(text) >= min) return Number(text);
    throw new Error(`${name} must be an integer of at least ${min}, received "${text}"`);
  }

  return {
    databaseUrl: readDatabaseUrl(environment, 'DATABASE_URL'),
    databasePoolSize: readInteger('DATABASE_POOL_SIZE', 10),
    host: environment.HOST || '127.0.0.1',
    port: readInteger('PORT', 4181, 0),
    trustProxy: environment.TRUST_PROXY || false,
    maxAccountBytes: readInteger('MAX_ACCOUNT_BYTES', DEFAULT_ACCOUNT_BYTES),
    maxRequestsPerMinute: readInteger('MAX_REQUESTS_PER_MINUTE', 1200),
    maxNewAccountsPerHour: readInteger('MAX_NEW_ACCOUNTS_PER_HOUR', 500),
    maxWaitingPulls: readInteger('MAX_WAITING_PULLS', 10_000),
    maxWaitingPullsPerAccount: readInteger('MAX_WAITING_PULLS_PER_ACCOUNT', 16),
  };
}
