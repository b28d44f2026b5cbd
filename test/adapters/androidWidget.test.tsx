import { AppRegistry } from 'react-native';
import { AndroidWidget as NativeWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import appConfig from '../../app.json';
import { buildWidgetSnapshot } from '../../src/domain/garage/widgetSnapshot';
import { createAndroidWidget } from '../../src/widget/androidWidget';
import { MemoryStorage } from '../support/memoryStorage';
import { aBoat, aListedCar, NOW } from '../support/vehicles';

// Only the native module is replaced, so the library itself builds the tree that it would draw.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const [, { widgets }] = appConfig.expo.plugins.find(
  ([name]) => name === 'react-native-android-widget',
);
const [SMALL, MEDIUM] = widgets.map(({ name }) => name);
const boat = aBoat('2027-01-12', { nickname: 'גלית' });
const car = aListedCar('2027-03-01');
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
let widget;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  NativeWidget.getWidgetInfo.mockImplementation(async (widgetName) => [
    { widgetName, widgetId: 1, height: 160 },
  ]);
  widget = createAndroidWidget(new MemoryStorage());
});

const flatten = ({ props, children }) => [props, ...children.flatMap(flatten)];

function drawn(widgetName) {
  const [{ light }] = NativeWidget.drawWidgetById.mock.calls.findLast(
    ([, name]) => name === widgetName,
  );
  const views = flatten(light);
  return {
    texts: views.flatMap(({ text }) => text ?? []),
    taps: views.filter(({ clickAction }) => clickAction),
  };
}

/** What Android does every half hour. */
const redraw = (widgetName) =>
  registerTask.mock.lastCall[1]()({ widgetName, widgetAction: 'WIDGET_UPDATE' });

test('the small widget shows the nearest deadline', async () => {
  await widget.publish(buildWidgetSnapshot([car, boat], NOW));
  expect(drawn(SMALL).texts).toEqual(['גלית', 'רישיון שיט', 'בעוד 5 ימים', '12/01/2027']);
});

test('each row of the medium widget opens its vehicle, and has a spoken label', async () => {
  await widget.publish(buildWidgetSnapshot([car, boat], NOW));
  expect(drawn(MEDIUM).taps).toMatchObject([
    {
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `betokef://vehicle/${boat.id}` },
      accessibilityLabel: expect.stringContaining('גלית'),
    },
    { clickAction: 'OPEN_URI', clickActionData: { uri: `betokef://vehicle/${car.id}` } },
  ]);
});

test('days left are counted afresh when the system redraws it', async () => {
  await widget.publish(buildWidgetSnapshot([boat], NOW));
  jest.setSystemTime(new Date('2027-01-14T22:30:00Z'));
  await redraw(SMALL);
  expect(drawn(SMALL).texts).toContain('באיחור של 3 ימים');
});

test('a widget added before the first start says that there are no vehicles', async () => {
  await redraw(MEDIUM);
  expect(drawn(MEDIUM).texts).toContain('אין רכבים');
});
