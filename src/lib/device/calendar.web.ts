import { downloadFile } from './browserExport.web';
import type { AddCalendarEvent } from './contracts';

export const addCalendarEvent: AddCalendarEvent = async ({
  id,
  title,
  startsAt,
  endsAt,
  location,
  notes,
}) => {
  const { default: createCalendar } = await import('ical-generator');
  const event = {
    id,
    summary: title,
    location,
    description: notes,
    start: new Date(startsAt),
    end: new Date(endsAt),
  };
  downloadFile(
    new window.File([createCalendar({ events: [event] }).toString()], `${title}.ics`, {
      type: 'text/calendar',
    }),
  );
  return true;
};
