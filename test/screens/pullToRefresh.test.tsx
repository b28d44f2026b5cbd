import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { RefreshableContent } from '../../src/components/pullToRefresh/PullToRefresh';
import { i18n } from '../../src/i18n/i18n';
import { wait } from '../support/app';
import { carProgress, pullToRefresh, shiftOf, touchPage } from '../support/pull';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

async function renderPage({ isMotionReduced = false } = {}) {
  useReducedMotion.mockReturnValue(isMotionReduced);
  const page = { finishRefresh: () => {}, onRender: jest.fn() };
  page.onRefresh = jest.fn(() => new Promise((resolve) => (page.finishRefresh = resolve)));
  render(
    <I18nextProvider i18n={i18n}>
      <Profiler id="page" onRender={page.onRender}>
        <RefreshableContent testID="scroller" onRefresh={page.onRefresh} />
      </Profiler>
    </I18nextProvider>,
  );
  await wait();
  return page;
}

const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId('scroller'), { nativeEvent: { contentOffset: { y } } });

test("the car stops at the road's end, however far the pull goes", async () => {
  await renderPage();
  await (await touchPage()).moveTo(300);
  expect(carProgress()).toBeCloseTo(1);
});

test('a pull causes no React render', async () => {
  const page = await renderPage();
  const finger = await touchPage();
  page.onRender.mockClear();
  for (const y of [10, 30, 60, 90]) await finger.moveTo(y);
  expect(page.onRender).not.toHaveBeenCalled();
});

test('past the threshold, the road runs until the refresh ends', async () => {
  const page = await renderPage();
  await pullToRefresh();
  const dashesBefore = shiftOf('road-dashes');
  await wait(50);
  expect(shiftOf('road-dashes')).not.toBe(dashesBefore);

  page.finishRefresh();
  await wait(0);
  await wait();
  expect(carProgress()).toBeCloseTo(0);
});

test('a cancelled gesture does not refresh', async () => {
  const page = await renderPage();
  const finger = await touchPage();
  await finger.moveTo(100);
  await finger.cancel();
  expect(page.onRefresh).not.toHaveBeenCalled();
});

test('only the travel after the page reaches its top is a pull', async () => {
  await renderPage();
  scrollTo(200);
  const finger = await touchPage();
  await finger.moveTo(200);
  scrollTo(0);
  await finger.moveTo(220);
  expect(carProgress()).toBeCloseTo(0.25);
});

test('with reduced motion the road stands still', async () => {
  await renderPage({ isMotionReduced: true });
  await pullToRefresh();
  expect(shiftOf('road-dashes')).toBe(0);
});

test('a screen reader can refresh', async () => {
  const page = await renderPage();
  fireEvent(screen.getByLabelText('רענון'), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  expect(page.onRefresh).toHaveBeenCalledTimes(1);
});
