import { listOffers, PRODUCT_IDS } from './plans';

function createProduct(id, price) {
  return { id, price, formattedPrice: String(price) };
}

it.each([
  [2.49, 19.99, 33],
  [300, 3000, 16],
  [2, 24, 0],
  [2, 30, 0],
])('given %d a month and %d a year, saves %i percent', (monthly, yearly, expectedPercent) => {
  const products = [
    createProduct(PRODUCT_IDS.monthly, monthly),
    createProduct(PRODUCT_IDS.yearly, yearly),
  ];

  expect(listOffers(products)).toMatchObject([
    { plan: 'yearly', savingPercent: expectedPercent },
    { plan: 'monthly', savingPercent: 0 },
  ]);
});

it('offers only the known plans that the storefront sells', () => {
  const products = [createProduct('other', 1), createProduct(PRODUCT_IDS.yearly, 20)];

  expect(listOffers(products)).toMatchObject([{ plan: 'yearly', savingPercent: 0 }]);
});
