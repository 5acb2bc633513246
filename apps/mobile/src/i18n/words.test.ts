import { DAY, HOUR, REFUSAL_STATUS, problem } from '@farm/shared';
import { showLanguage, words } from '.';

/** 23:30 on Thursday 7 January in India, when it is still early evening in Europe. */
const NOW = Date.parse('2027-01-07T18:00:00Z');
const NEXT_MORNING = Date.parse('2027-01-08T03:30:00Z');

test('English', async () => {
  await showLanguage('en');
  expect([0, HOUR, DAY + HOUR].map((ahead) => words.day(NOW + ahead, NOW))).toEqual([
    'Today',
    'Tomorrow',
    'Sat 9 Jan',
  ]);
  expect(words.dateTime(NOW + HOUR)).toBe('8 Jan 2027, 12:30 am');
  expect(words.slot(NEXT_MORNING)).toBe('9 am – 12 pm');
  expect([45, 60, 135].map(words.duration)).toEqual(['45 min', '1 hour', '2 h 15 min']);
  expect(words.quantity(2, 'acre')).toBe('2.0 acres');
  expect(words.rate(100_000, 'km')).toBe('₹1,00,000 per km');
});

test('a booking for now shows its time, and one for a slot shows the slot', async () => {
  await showLanguage('en');
  const createdAt = new Date(NOW).toISOString();
  const slot = new Date(NEXT_MORNING).toISOString();
  expect(words.when({ createdAt, scheduledFor: createdAt }, NOW)).toBe('Today, 11:30 pm');
  expect(words.when({ createdAt, scheduledFor: slot }, NOW)).toBe('Tomorrow, 9 am – 12 pm');
});

test('Hindi names the part of the day and keeps Latin digits', async () => {
  await showLanguage('hi');
  expect(words.slot(NEXT_MORNING)).toBe('सुबह 9 – दोपहर 12');
  expect([1, 3].map((hours) => words.quantity(hours, 'hour'))).toEqual(['1 घंटा', '3 घंटे']);
  expect(words.problem(problem('price_changed', { total: 123456 }))).toContain('₹1,23,456');
});

test('every refusal can be put into words on the phone', async () => {
  await showLanguage('ta');
  for (const code of Object.keys(REFUSAL_STATUS)) {
    expect(words.problem(problem(code, { total: 1 }))).toMatch(/\p{Script=Tamil}/u);
  }
});

test('of two quick changes of language, the last one stays', async () => {
  await Promise.all([showLanguage('bn'), showLanguage('en')]);
  expect(words.machine('plough')).toBe('Plough');
});
