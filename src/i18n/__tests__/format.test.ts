// Hermes has no plural rules of its own, so these tests must pass without Node's.
delete Intl.PluralRules;
const { formatDate, formatDaysLeft, formatHand, formatPhone, isolate } =
  jest.requireActual('../format');

test.each([
  [0, 'היום'],
  [1, 'מחר'],
  [2, 'בעוד יומיים'],
  [20, 'בעוד 20 ימים'],
  [-1, 'באיחור של יום'],
  [-2, 'באיחור של יומיים'],
  [-3, 'באיחור של 3 ימים'],
  [-800, 'באיחור של יותר משנתיים'],
])('%i days left read "%s"', (days, words) => {
  expect(formatDaysLeft(days)).toBe(words);
});

test.each([
  ['2027-01-07', '07/01/2027'],
  ['2017-12', '12/2017'],
  ['2010', '2010'],
])('%s shows as %s, with no day made up', (date, shown) => {
  expect(formatDate(date)).toBe(shown);
});

test.each([
  [2, 'יד שנייה'],
  [12, 'יד 12'],
])('hand %i reads "%s"', (hand, words) => {
  expect(formatHand(hand)).toBe(words);
});

test.each(['03-5550142', '077-5550142', '1-800-555014', '*5550'])(
  'the phone number %s is grouped',
  (shown) => {
    expect(formatPhone(shown.replaceAll('-', ''))).toBe(shown);
  },
);

test('a Hebrew name that starts in Latin reads right to left', () => {
  expect(isolate('BMW של אבא')).toBe('\u2067BMW של אבא\u2069');
});
