import { countedFrom, widgetContent } from './widgetContent';
import { addDays } from '../domain/calendar';
import type { WidgetSnapshot } from '../domain/garage/widgetSnapshot';
import { dateInJerusalem, instantInJerusalem } from '../domain/jerusalem';

const COUNTDOWN_DAYS = 90;

/** The iOS widget cannot run the app's code, so it gets what to show at each coming midnight. */
export function iosTimeline(snapshot: WidgetSnapshot) {
  const now = new Date(snapshot.updatedAt);
  const today = dateInJerusalem(now);
  const content = widgetContent(snapshot);
  const entries = [{ date: now, props: countedFrom(today, content) }];
  if (snapshot.items.length === 0) return entries;

  for (let daysAhead = 1; daysAhead <= COUNTDOWN_DAYS; daysAhead++) {
    const day = addDays(today, daysAhead);
    // The last entry stays for good, so it must not count down.
    const isLast = daysAhead === COUNTDOWN_DAYS;
    entries.push({
      date: instantInJerusalem(day, 0),
      props: isLast ? content : countedFrom(day, content),
    });
  }
  return entries;
}
