import type { WidgetSnapshot } from '../../src/domain/garage/widgetSnapshot';
import type { HomeWidget } from '../../src/services/widget/HomeWidget';

export class FakeWidget implements HomeWidget {
  snapshot: WidgetSnapshot | null = null;

  async publish(snapshot: WidgetSnapshot) {
    this.snapshot = snapshot;
  }
}
