import { addToHistory } from '../lookupHistory';

const historyOf = (plates) =>
  plates
    .map((plate) => ({ plate, series: 'road' }))
    .reduce(addToHistory, [])
    .map(({ plate }) => plate)
    .join('');

test('keeps the last ten lookups, newest first', () => {
  expect(historyOf([...'abcdefghijkl'])).toBe('lkjihgfedc');
});

test('moves a repeated lookup to the top', () => {
  expect(historyOf([...'abca'])).toBe('acb');
});
