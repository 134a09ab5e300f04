import { createHttpTransport } from './httpTransport';
import { OfflineError } from './transport';

const transport = createHttpTransport('https://example.org/sync/');
const fetchMock = jest.spyOn(globalThis, 'fetch');

afterEach(() => jest.useRealTimers());

it("sends the token in a header, to a path under the URL's prefix", async () => {
  fetchMock.mockResolvedValue(Response.json({ isCreated: true, serverTimeMs: 1 }));

  await transport.createAccount('token');

  expect(fetchMock).toHaveBeenCalledWith(
    'https://example.org/sync/v1/account',
    expect.objectContaining({ method: 'PUT', headers: { authorization: 'Bearer token' } }),
  );
});

it('rejects with OfflineError without a connection', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(transport.createAccount('token')).rejects.toBeInstanceOf(OfflineError);
});

it.each([
  ["a captive portal's page", 200, '<html>Sign in</html>'],
  ['JSON of another shape', 200, '{"ok":true}'],
  ["a proxy's 404, which is not an unknown account", 404, '<html>Not found</html>'],
  ['an unknown error code', 410, '{"code":"gone","message":"Gone"}'],
])('rejects %s as a violation of the protocol', async (_description, status, body) => {
  fetchMock.mockResolvedValue(new Response(body, { status }));

  await expect(transport.pull('token', { cursor: null })).rejects.toThrow(
    `The response with status ${status} does not follow the sync protocol`,
  );
});

it('aborts a request 30 seconds after its wait', async () => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, options) =>
      new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject)),
  );
  const onError = jest.fn();
  transport.pull('token', { cursor: null, waitMs: 25_000 }).catch(onError);

  await jest.advanceTimersByTimeAsync(54_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError.mock.calls[0][0].message).toBe('No response within 55000 ms');
});
