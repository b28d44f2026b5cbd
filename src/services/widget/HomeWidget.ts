import type { WidgetSnapshot } from '../../domain/garage/widgetSnapshot';

/** The home-screen widget. Its two implementations are in src/widget, beside their views. */
export interface HomeWidget {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}
