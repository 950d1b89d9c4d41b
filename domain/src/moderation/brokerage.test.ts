import { containsBrokerageTerms, findBrokeragePhrases } from './brokerage';

test.each([
  '15 days BROKERAGE',
  'Commission applies',
  'no brokerage',
  'brokrage 1 month',
  'brokarage',
  'comision',
  'commisson',
  'commission5000',
  "Broker's fee is extra",
  'agent charges apply',
  'broker\u200Bage',
  'dalali lagegi',
  'कमीशन लगेगा',
])('containsBrokerageTerms flags %j', (text) => {
  expect(containsBrokerageTerms(text)).toBe(true);
});

test.each([
  '',
  'Brokers excuse',
  "near the Commissioner's office",
  'Broker-free',
  'Lift commissioned in May',
  'Brookefield',
  'broken geyser',
])('containsBrokerageTerms ignores %j', (text) => {
  expect(containsBrokerageTerms(text)).toBe(false);
});

test('findBrokeragePhrases returns each whole sentence with a term', () => {
  const text = 'Sunny room. 15 days brokerage! Near metro\nCommission Rs. 5000.';

  expect(findBrokeragePhrases(text)).toEqual(['15 days brokerage', 'Commission Rs. 5000']);
});
