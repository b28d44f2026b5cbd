import { createWidget } from 'expo-widgets';

import { iosTimeline } from './iosTimeline';
import { IosWidgetView } from './IosWidgetView';
import type { HomeWidget } from '../services/widget/HomeWidget';

export function createIosWidget(): HomeWidget {
  // The name is the one that app.json gives the widget.
  const widget = createWidget('Deadlines', IosWidgetView);
  return { publish: async (snapshot) => widget.updateTimeline(iosTimeline(snapshot)) };
}
