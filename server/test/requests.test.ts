import { createToken, openAccount, startWaitingPull } from '../../test/syncContract/fixtures';
import { setUpServers } from './setUpServers';
import { waitUntil } from './waitUntil';

const { startInstance } = setUpServers();

async function createAccountFrom(url: string, address: string): Promise<number> {
  const headers = { authorization: `Bearer ${createToken()}`, 'x-forwarded-for': address };
  return (await fetch(`${url}/v1/account`, { method: 'PUT', headers })).status;
}

describe('rate limits', () => {
  it("refuses an account's requests over the limit, and serves another account", async () => {
    const { transport } = await startInstance({ MAX_REQUESTS_PER_MINUTE: '2' });
    const { pullRecords } = await openAccount(transport);
    await pullRecords();

    await expect(pullRecords()).rejects.toMatchObject({
      code: 'tooManyRequests',
      details: { retryAfterMs: expect.any(Number) },
    });
    expect(await (await openAccount(transport)).pullRecords()).toEqual([]);
  });

  it('creates 500 accounts for one address, then refuses more and serves the existing', async () => {
    const { transport } = await startInstance();
    const { pullRecords } = await openAccount(transport);
    for (let count = 1; count < 500; count += 1) await openAccount(transport);

    await expect(openAccount(transport)).rejects.toMatchObject({ code: 'tooManyNewAccounts' });
    expect(await pullRecords()).toEqual([]);
  });

  it('counts by the forwarded address behind a trusted proxy', async () => {
    const { url } = await startInstance({
      MAX_NEW_ACCOUNTS_PER_HOUR: '1',
      TRUST_PROXY: 'loopback',
    });

    expect(await createAccountFrom(url, '192.0.2.1')).toBe(200);
    expect(await createAccountFrom(url, '192.0.2.2')).toBe(200);
    expect(await createAccountFrom(url, '192.0.2.1')).toBe(429);
  });

  it('ignores the forwarded address without a trusted proxy', async () => {
    const { url } = await startInstance({ MAX_NEW_ACCOUNTS_PER_HOUR: '1' });

    expect(await createAccountFrom(url, '192.0.2.1')).toBe(200);
    expect(await createAccountFrom(url, '192.0.2.2')).toBe(429);
  });
});

describe('waiting pulls', () => {
  it("refuses one over the account's limit, and serves a pull that does not wait", async () => {
    const { transport } = await startInstance({ MAX_WAITING_PULLS_PER_ACCOUNT: '1' });
    const { token, pullRecords } = await openAccount(transport);
    await startWaitingPull(transport, token);

    const pull = await startWaitingPull(transport, token);

    expect(await pull.getOutcome()).toMatchObject({ code: 'tooManyWaitingPulls' });
    expect(await pullRecords()).toEqual([]);
  });

  it("refuses one over the instance's limit", async () => {
    const { transport } = await startInstance({ MAX_WAITING_PULLS: '1' });
    await startWaitingPull(transport, (await openAccount(transport)).token);

    const pull = await startWaitingPull(transport, (await openAccount(transport)).token);

    expect(await pull.getOutcome()).toMatchObject({ code: 'tooManyWaitingPulls' });
  });

  it('stops counting a pull whose client has disconnected', async () => {
    const { transport } = await startInstance({ MAX_WAITING_PULLS: '1' });
    const { token } = await openAccount(transport);
    const controller = new AbortController();
    await startWaitingPull(transport, token, null, controller.signal);

    controller.abort();

    await waitUntil(async () => {
      expect(await transport.pull(token, { cursor: null, waitMs: 1 })).toHaveProperty(
        'records',
        [],
      );
    }, 10_000);
  });
});

describe('HTTP', () => {
  it('refuses malformed requests with invalidRequest, and logs nothing', async () => {
    const { url, transport, getOutput } = await startInstance();
    const { token } = await openAccount(transport);
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };

    for (const [path, body] of [
      ['/v1/push', '{"baseCursor":'],
      ['/v1/push', '{"baseCursor":null,"records":[{"id":1,"ciphertext":"AAAA"}]}'],
      ['/v1/pull', 'null'],
      ['/v1/pull', '{"cursor":null,"limit":"5"}'],
      ['/v1/account/retire', '{"reason":"other"}'],
      ['/v1/other', '{}'],
      ['/v1/%zz', '{}'],
    ]) {
      const response = await fetch(url + path, { method: 'POST', headers, body });
      expect([path, response.status, await response.json()]).toEqual([
        path,
        400,
        { code: 'invalidRequest', message: expect.any(String), serverTimeMs: expect.any(Number) },
      ]);
    }
    expect(getOutput()).toBe(`The sync server listens at ${url}\n`);
  });

  it("allows a browser's preflight request without a token", async () => {
    const { url } = await startInstance();

    const response = await fetch(`${url}/v1/subscriptions`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:8081',
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization,content-type',
      },
    });

    expect(response.status).toBe(204);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET, POST, PUT, DELETE',
      'access-control-allow-headers': 'authorization,content-type',
    });
  });

  it('lets a browser read an error, and no cache store it', async () => {
    const { url } = await startInstance();

    const response = await fetch(`${url}/v1/subscriptions`, {
      headers: { origin: 'http://localhost:8081' },
    });

    expect(response.status).toBe(401);
    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(response.headers.get('cache-control')).toBe('no-store');
  });
});
