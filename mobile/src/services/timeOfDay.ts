import dayjs from 'dayjs';

/** "4:42 pm" in the phone's own zone, with the day in front when it is not today. */
export function timeOfDay(instant: number, now: number): string {
  return dayjs(instant).format(dayjs(instant).isSame(now, 'day') ? 'h:mm a' : 'ddd D MMM, h:mm a');
}
