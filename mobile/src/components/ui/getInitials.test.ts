import { getInitials } from './getInitials';

test.each([
  ['Ananya Rao', 'AR'],
  ['  meera  k. nair ', 'MN'],
  ['Kabir', 'K'],
  ['प्रिया शर्मा', 'पश'],
  ['🌸 Tara', 'T'],
  ['👩🏽‍💻🌸', '👩🏽‍💻'],
  ['🇮🇳🇮🇳', '🇮🇳'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
