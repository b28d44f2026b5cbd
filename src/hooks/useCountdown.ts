import { useToday } from './useToday';
import { daysBetween, type IsoDate } from '../domain/calendar';
import { urgencyOf } from '../domain/garage/deadline';
import { formatDaysLeft } from '../i18n/format';
import { URGENCY_TONES } from '../theme/urgency';

/** Returns a function that says how far off a date is, in days, in words and as a colour. */
export function useCountdown() {
  const today = useToday();
  return (dueDate: IsoDate) => {
    const days = daysBetween(today, dueDate);
    return { days, words: formatDaysLeft(days), tone: URGENCY_TONES[urgencyOf(dueDate, today)] };
  };
}
