import { createWidget } from 'expo-widgets';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';

import appConfig from '../../app.json';
import { buildWidgetSnapshot } from '../../src/domain/garage/widgetSnapshot';
import { createIosWidget } from '../../src/widget/iosWidget';
import { aBoat, aListedCar, NOW } from '../support/vehicles';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

const boat = aBoat('2027-01-12', { nickname: 'גלית' });
const car = aListedCar('2027-03-01');
const runtime = createContext({});

// Builds the JavaScript runtime that Xcode would put in the widget extension.
beforeAll(() => {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, ['node_modules/expo-widgets/scripts/build-bundle.mjs'], {
    env,
    stdio: 'pipe',
  });
  runInContext(
    readFileSync('node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle', 'utf8'),
    runtime,
  );
}, 300_000);

async function timelineOf(vehicles) {
  const updateTimeline = jest.fn();
  createWidget.mockReturnValue({ updateTimeline });
  await createIosWidget().publish(buildWidgetSnapshot(vehicles, NOW));
  return updateTimeline.mock.lastCall[0];
}

const flatten = ({ props }) => [props, ...[props.children ?? []].flat().flatMap(flatten)];

function draw({ props }, widgetFamily) {
  const [, layout] = createWidget.mock.lastCall;
  runInContext(`globalThis.__expoWidgetLayout = (${layout})`, runtime);
  const views = flatten(runtime.__expoWidgetRender(props, { widgetFamily }));
  return {
    texts: views.flatMap(({ text }) => text || []),
    links: views.flatMap(({ destination }) => destination ?? []),
    widgetUrl: views[0].modifiers.find(({ $type }) => $type === 'widgetURL')?.url,
  };
}

test('the widget has the name that app.json declares', async () => {
  await timelineOf([]);
  const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === 'expo-widgets');
  expect(createWidget.mock.lastCall[0]).toBe(widgets[0].name);
});

test('the small widget shows the nearest deadline, and opens its vehicle', async () => {
  const [now] = await timelineOf([car, boat]);
  expect(draw(now, 'systemSmall')).toMatchObject({
    texts: ['גלית', 'רישיון שיט', 'בעוד 5 ימים', '12/01/2027'],
    widgetUrl: `betokef://vehicle/${boat.id}`,
  });
});

test('the medium widget has a link for each row', async () => {
  const [now] = await timelineOf([car, boat]);
  expect(draw(now, 'systemMedium').links).toEqual([
    `betokef://vehicle/${boat.id}`,
    `betokef://vehicle/${car.id}`,
  ]);
});

test('the countdown moves at midnight in Jerusalem', async () => {
  const [, tomorrow] = await timelineOf([boat]);
  expect(tomorrow.date).toEqual(new Date('2027-01-07T22:00:00Z'));
  expect(draw(tomorrow, 'systemSmall').texts).toContain('בעוד 4 ימים');
});

test('the last entry, which stays for good, has the date and no countdown', async () => {
  const timeline = await timelineOf([boat]);
  expect(draw(timeline.at(-1), 'systemSmall').texts).toEqual(['גלית', 'רישיון שיט', '12/01/2027']);
});

test('no vehicles is a single entry', async () => {
  const timeline = await timelineOf([]);
  expect(timeline.map((entry) => draw(entry, 'systemMedium').texts)).toEqual([
    ['בתוקף', 'אין רכבים'],
  ]);
});

test('no entry holds a null, which the app group cannot store', async () => {
  expect(JSON.stringify(await timelineOf([car, boat]))).not.toContain('null');
});

test("the system's placeholder, which has no content, draws without failing", async () => {
  await timelineOf([]);
  expect(draw({ props: {} }, 'systemSmall').texts).toEqual([]);
});
