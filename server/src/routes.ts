import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type pg from 'pg';
import {
  assertValidPull,
  assertValidPush,
  assertValidRecord,
  assertValidId,
  type EncryptedRecord,
  PATHS,
  type PullRequest,
  type PushRequest,
  RETIRE_REASONS,
  type RetireRequest,
} from '../../src/sync/protocol';
import type { Config } from './config';
import { createAccount, retireAccount } from './database/accounts';
import type { ChangeChannel } from './database/changeChannel';
import { type Page, readPage } from './database/pull';
import { storePush } from './database/push';
import { EMPTY_RECORDS_JSON, type RecordList, serializeRecordList } from './database/recordList';
import { deleteSubscription, listSubscriptions, putSubscription } from './database/subscriptions';
import { authenticateRequest, createRateLimits, getAccountKey } from './guards';
import type { WaitingPulls } from './waitingPulls';

export interface Services {
  config: Config;
  pool: pg.Pool;
  changeChannel: ChangeChannel;
  waitingPulls: WaitingPulls;
}

// The schemas check types. The protocol module checks values.
function createObjectSchema(required: Record<string, object>, optional = {}) {
  return {
    type: 'object',
    required: Object.keys(required),
    properties: { ...required, ...optional },
  };
}

const CURSOR = { type: ['string', 'null'] };
const SESSION = { sessionId: { type: 'string' } };
const RECORD = createObjectSchema({ id: { type: 'string' }, ciphertext: { type: 'string' } });
const RETIRE = createObjectSchema({ reason: { enum: RETIRE_REASONS } });
const PUSH = createObjectSchema(
  { baseCursor: CURSOR, records: { type: 'array', items: RECORD } },
  SESSION,
);
const PULL = createObjectSchema(
  { cursor: CURSOR },
  { ...SESSION, limit: { type: 'number' }, waitMs: { type: 'number' } },
);

function sendRecordList(reply: FastifyReply, body: RecordList): FastifyReply {
  return reply.type('application/json; charset=utf-8').serializer(serializeRecordList).send(body);
}

/** Registers the routes that need a token. */
export async function registerAccountRoutes(app: FastifyInstance, services: Services) {
  const { config, pool, changeChannel, waitingPulls } = services;
  const { limitRequests, limitNewAccounts } = createRateLimits(app, config);

  function publishChange(request: FastifyRequest): void {
    changeChannel.publish({ accountKey: getAccountKey(request) });
  }

  async function waitForPage(
    request: FastifyRequest<{ Body: PullRequest }>,
    reply: FastifyReply,
  ): Promise<Page> {
    // Added before the first read, so that no change falls between that read and the wait.
    const pull = waitingPulls.addPull(getAccountKey(request), request.body);
    reply.raw.once('close', pull.end);
    try {
      let page = await readPage(pool, request.tokenHash, request.body);
      const { subscriptionRevision } = page;
      while (
        page.recordsJson === EMPTY_RECORDS_JSON &&
        page.subscriptionRevision === subscriptionRevision &&
        !pull.isEnded
      ) {
        await pull.waitForWake();
        if (reply.raw.destroyed) break;
        page = await readPage(pool, request.tokenHash, { ...request.body, cursor: pull.cursor });
      }
      return page;
    } finally {
      pull.end();
    }
  }

  app.decorateRequest('tokenHash');
  app.addHook('onRequest', authenticateRequest);
  app.addHook('onRequest', limitRequests);

  app.put(PATHS.account, { onRequest: limitNewAccounts }, async ({ tokenHash }) => ({
    isCreated: await createAccount(pool, tokenHash),
  }));

  app.post<{ Body: RetireRequest }>(PATHS.retire, { schema: { body: RETIRE } }, async (request) => {
    await retireAccount(pool, request.tokenHash, request.body.reason);
    publishChange(request);
    return {};
  });

  app.post<{ Body: PushRequest }>(PATHS.push, { schema: { body: PUSH } }, async (request) => {
    assertValidPush(request.body);
    const cursor = await storePush(pool, request.tokenHash, request.body, config.maxAccountBytes);
    const { sessionId } = request.body;
    changeChannel.publish({ accountKey: getAccountKey(request), sessionId, cursor });
    return { cursor };
  });

  app.post<{ Body: PullRequest }>(
    PATHS.pull,
    { schema: { body: PULL } },
    async (request, reply) => {
      const { tokenHash, body } = request;
      assertValidPull(body);
      const page = body.waitMs ? waitForPage(request, reply) : readPage(pool, tokenHash, body);
      return sendRecordList(reply, await page);
    },
  );

  app.get(PATHS.subscriptions, async ({ tokenHash }, reply) =>
    sendRecordList(reply, await listSubscriptions(pool, tokenHash)),
  );

  app.put<{ Body: EncryptedRecord }>(
    PATHS.subscriptions,
    { schema: { body: RECORD } },
    async (request) => {
      assertValidRecord(request.body);
      await putSubscription(pool, request.tokenHash, request.body);
      publishChange(request);
      return {};
    },
  );

  app.delete<{ Params: { id: string } }>(`${PATHS.subscriptions}/:id`, async (request) => {
    assertValidId(request.params.id);
    await deleteSubscription(pool, request.tokenHash, request.params.id);
    publishChange(request);
    return {};
  });
}
