import type { RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { assertValidToken, type ErrorCode, ProtocolError } from '../../src/sync/protocol';
import type { Config } from './config';

/** The accounts or addresses that a limiter remembers. It evicts the least recently seen. */
const RATE_LIMIT_KEY_COUNT = 100_000;

declare module 'fastify' {
  interface FastifyRequest {
    tokenHash: Buffer;
  }
}

/** A token is derived from a random key, so an unsalted, fast hash cannot be reversed. */
export async function authenticateRequest(request: FastifyRequest): Promise<void> {
  const token = /^Bearer (.*)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  assertValidToken(token);
  request.tokenHash = createHash('sha256').update(token).digest();
}

/** Identifies the request's account in memory and in notifications. */
export function getAccountKey(request: FastifyRequest): string {
  return request.tokenHash.toString('base64');
}

/** Returns `onRequest` hooks, which refuse a request before its body is read. */
export function createRateLimits(app: FastifyInstance, config: Config) {
  function createHook(code: ErrorCode, message: string, options: RateLimitOptions) {
    const cachedOptions: RateLimitOptions = { ...options, cache: RATE_LIMIT_KEY_COUNT };
    const countRequest = app.createRateLimit(cachedOptions);
    return async (request: FastifyRequest) => {
      const result = await countRequest(request);
      if (result.isAllowed || !result.isExceeded) return;
      throw new ProtocolError(code, message, { retryAfterMs: result.ttl });
    };
  }

  return {
    limitRequests: createHook(
      'tooManyRequests',
      `The account exceeds ${config.maxRequestsPerMinute} requests a minute`,
      { max: config.maxRequestsPerMinute, timeWindow: '1 minute', keyGenerator: getAccountKey },
    ),
    limitNewAccounts: createHook(
      'tooManyNewAccounts',
      `The address exceeds ${config.maxNewAccountsPerHour} new accounts an hour`,
      { max: config.maxNewAccountsPerHour, timeWindow: '1 hour' },
    ),
  };
}
