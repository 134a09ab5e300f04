import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import {
  ERROR_STATUSES,
  type ErrorResponse,
  LIMITS,
  PATHS,
  ProtocolError,
} from '../../src/sync/protocol';
import { logError } from './log';
import { registerAccountRoutes, type Services } from './routes';

/** The time in which a request's body must arrive. It does not limit a pull's wait. */
const RECEIVE_TIMEOUT_MS = 60_000;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

function toProtocolError(error: FastifyError): ProtocolError {
  if (error instanceof ProtocolError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ProtocolError('requestTooLarge', `The body exceeds ${LIMITS.requestBytes} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ProtocolError('invalidRequest', error.message);
  }
  logError('A request failed', error);
  return new ProtocolError('unavailable', 'The server cannot complete the request; try again');
}

function sendError(reply: FastifyReply, { code, message, details }: ProtocolError): void {
  if (details.retryAfterMs) reply.header('retry-after', Math.ceil(details.retryAfterMs / 1000));
  const response: ErrorResponse = { code, message, ...details, serverTimeMs: Date.now() };
  reply.status(ERROR_STATUSES[code]).send(response);
}

export async function createApp(services: Services): Promise<FastifyInstance> {
  const app = fastify({
    // A request log would hold addresses and times of day.
    logger: false,
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: services.config.trustProxy,
    return503OnClosing: false,
    ajv: { customOptions: { coerceTypes: false } },
    frameworkErrors: (error, _request, reply) => sendError(reply, toProtocolError(error)),
  });
  let isClosing = false;

  // Any origin may call: the only credential is a header that a browser never adds by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(rateLimit, { global: false });

  app.setErrorHandler<FastifyError>((error, _request, reply) =>
    sendError(reply, toProtocolError(error)),
  );
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, new ProtocolError('invalidRequest', 'No route has this method and path')),
  );
  app.addHook<object>('preSerialization', async (_request, reply, body) => {
    reply.header('cache-control', 'no-store');
    // A connection that stayed open after its last response would delay the shutdown.
    if (isClosing) reply.header('connection', 'close');
    return { ...body, serverTimeMs: Date.now() };
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    services.waitingPulls.close();
  });

  app.get(PATHS.health, async () => {
    await services.pool.query('SELECT 1');
    return { status: 'ok' };
  });
  await app.register(registerAccountRoutes, services);
  return app;
}
