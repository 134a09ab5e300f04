import { createBrowserBilling, type DigitalGoodsService } from './browserBilling';

const YEARLY_ID = 'afterbell.plus.yearly';
const INACTIVE = { active: false, productId: null, expiresAt: null };
const ACTIVE = { active: true, productId: YEARLY_ID, expiresAt: null };

function installStorefront(overrides: Partial<DigitalGoodsService> = {}): void {
  const service = { getDetails: async () => [], listPurchases: async () => [], ...overrides };
  globalThis.getDigitalGoodsService = async () => service;
}

function installPaymentRequest(show: () => Promise<Pick<PaymentResponse, 'complete'>>) {
  const PaymentRequest = jest.fn(() => ({ show }));
  Object.assign(globalThis, { PaymentRequest });
  return PaymentRequest;
}

const billing = createBrowserBilling({ logError: () => {} });
const completePayment = async () => ({ complete: async () => {} });

afterEach(() => (globalThis.getDigitalGoodsService = undefined));

it('has no storefront in a browser without the API', async () => {
  expect(await billing.getStorefront()).toBeNull();
  expect(await billing.getEntitlement()).toEqual(INACTIVE);
});

it('has no storefront when the app was not installed from it', async () => {
  globalThis.getDigitalGoodsService = () => Promise.reject(new Error('unsupported context'));

  expect(await billing.getStorefront()).toBeNull();
});

it('restores a subscription and ignores other items', async () => {
  installStorefront({ listPurchases: async () => [{ itemId: 'other' }, { itemId: YEARLY_ID }] });

  expect(await billing.restore()).toEqual({ status: 'completed', entitlement: ACTIVE });
});

it('rejects when the storefront is unreachable, so that the saved state is kept', async () => {
  installStorefront({ listPurchases: () => Promise.reject(new Error('offline')) });

  await expect(billing.getEntitlement()).rejects.toThrow('offline');
});

it('rejects when getDigitalGoodsService rejects, so that the saved state is kept', async () => {
  globalThis.getDigitalGoodsService = () => Promise.reject(new Error('internal error'));

  await expect(billing.getEntitlement()).rejects.toThrow('internal error');
});

it("lists products with the storefront's prices", async () => {
  const price = { currency: 'EUR', value: '19.99' };
  installStorefront({ getDetails: async () => [{ itemId: YEARLY_ID, price }] });

  expect(await billing.listProducts()).toEqual([
    { id: YEARLY_ID, price: 19.99, formattedPrice: expect.stringMatching(/€19\.99|19,99\s€/) },
  ]);
});

it('buys the product by its id', async () => {
  installStorefront({ listPurchases: async () => [{ itemId: YEARLY_ID }] });
  const PaymentRequest = installPaymentRequest(completePayment);

  expect(await billing.purchase(YEARLY_ID)).toEqual({ status: 'completed', entitlement: ACTIVE });
  expect(PaymentRequest).toHaveBeenCalledWith([
    { supportedMethods: 'https://store.microsoft.com/billing', data: { sku: YEARLY_ID } },
  ]);
});

it('reports a payment that the storefront does not list yet as pending', async () => {
  installStorefront();
  installPaymentRequest(completePayment);

  expect(await billing.purchase(YEARLY_ID)).toEqual({ status: 'pending' });
});

it.each([
  ['AbortError', 'cancelled'],
  ['NotSupportedError', 'refused'],
])('reports %s as %s', async (errorName, status) => {
  installPaymentRequest(() => Promise.reject(new DOMException('', errorName)));

  expect(await billing.purchase(YEARLY_ID)).toEqual({ status });
});
