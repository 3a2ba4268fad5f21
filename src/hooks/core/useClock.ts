import { useMemo } from 'react';
import { dateIn, type Moment } from '../../models/common/calendar';
import { formatDate, formatDateTime, formatTime } from '../../models/common/formats';
import { remembered } from '../../models/common/remembered';
import { useNow } from './useNow';
import { useViewer } from './useViewer';

export interface Clock {
  timeZone: string;
  deviceZone: string;
  /** The practice's date, `YYYY-MM-DD`. */
  today: string;
  time: (at: Moment) => string;
  date: (at: Moment) => string;
  dateTime: (at: Moment) => string;
  /** With the weekday first, by which people know an appointment. */
  dayTime: (at: Moment) => string;
}

/** Asking builds a formatter, so it is asked again only when the device's offset changes. */
const deviceZoneAt = remembered((_offset: number) => Intl.DateTimeFormat().resolvedOptions().timeZone);

/** Formats moments in the practice's time zone, naming it when the device's differs. */
export function useClock(): Clock {
  const timeZone = useViewer().practice.timezone;
  const today = dateIn(useNow(), timeZone);
  return useMemo(() => {
    const deviceZone = deviceZoneAt(new Date().getTimezoneOffset());
    return {
      timeZone,
      deviceZone,
      today,
      time: (at) => formatTime(at, timeZone, deviceZone),
      date: (at) => formatDate(dateIn(at, timeZone)),
      dateTime: (at) => formatDateTime(at, timeZone, deviceZone),
      dayTime: (at) =>
        `${formatDate(dateIn(at, timeZone), 'ddd')}, ${formatDateTime(at, timeZone, deviceZone)}`,
    };
  }, [timeZone, today]);
}
