import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { MediumAndroidWidget, SmallAndroidWidget } from './AndroidWidgetView';
import { countedFrom, widgetContent } from './widgetContent';
import { widgetSnapshotSchema, type WidgetSnapshot } from '../domain/garage/widgetSnapshot';
import { dateInJerusalem } from '../domain/jerusalem';
import type { KeyValueStorage } from '../services/storage/KeyValueStorage';
import { decode, encode } from '../services/storage/storedFormat';
import type { HomeWidget } from '../services/widget/HomeWidget';

// The names that app.json gives the two widgets.
const SMALL = 'NextDeadline';
const MEDIUM = 'NextDeadlines';

const SNAPSHOT_KEY = 'betokef.widget';
const FORMAT = { version: 1, schema: widgetSnapshotSchema };

function viewOf(snapshot: Omit<WidgetSnapshot, 'updatedAt'>, { widgetName, height }: WidgetInfo) {
  const View = widgetName === MEDIUM ? MediumAndroidWidget : SmallAndroidWidget;
  const content = countedFrom(dateInJerusalem(new Date()), widgetContent(snapshot));
  return <View content={content} height={height} />;
}

/** Call it at module scope of the entry file: Android starts the app just to redraw a widget. */
export function createAndroidWidget(storage: KeyValueStorage): HomeWidget {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const text = await storage.getItem(SNAPSHOT_KEY);
    if (text === null) return renderWidget(viewOf({ items: [], hasVehicles: false }, widgetInfo));
    const stored = decode(FORMAT, text);
    if (stored.status === 'ready') renderWidget(viewOf(stored.data, widgetInfo));
  });

  return {
    async publish(snapshot) {
      await storage.setItem(SNAPSHOT_KEY, encode(FORMAT, snapshot));
      for (const widgetName of [SMALL, MEDIUM]) {
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => viewOf(snapshot, info) });
      }
    },
  };
}
