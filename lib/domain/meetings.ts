import { isBefore } from 'date-fns/isBefore';
import { z } from 'zod';

import {
  type CalendarDate,
  combineDateAndTime,
  formatDuration,
  formatLongDate,
  formatTime,
  type TimeOfDay,
  toCalendarDate,
} from './dates';
import { getFirstName } from './text';

export const MEETING_DURATIONS_MIN = [15, 30, 45, 60];
export const DEFAULT_MEETING_DURATION_MIN = 30;
/** The form's `creditId` for a meeting that is about no credit. */
export const NO_CREDIT = 'none';

export type MeetingPhase = 'upcoming' | 'open' | 'ended' | 'cancelled';

interface CallWindow {
  opensAt: string;
  closesAt: string;
  cancelledAt: string | null;
}

interface MeetingInvitation {
  clientName: string;
  startsAt: string;
  durationMin: number;
  joinUrl: string;
}

export interface MeetingFormValues {
  date: CalendarDate;
  time: TimeOfDay;
  durationMin: number;
  creditId: string;
}

interface MeetingSchedule {
  startsAt: string;
  durationMin: number;
  creditId: string | null;
}

export function getMeetingPhase(meeting: CallWindow, now: Date): MeetingPhase {
  if (meeting.cancelledAt !== null) return 'cancelled';
  if (isBefore(now, meeting.opensAt)) return 'upcoming';
  return isBefore(now, meeting.closesAt) ? 'open' : 'ended';
}

export function isActivePhase(phase: MeetingPhase): boolean {
  return phase === 'upcoming' || phase === 'open';
}

/** Lists the active meetings first, soonest first, and then the rest, latest first. */
export function sortMeetings<Meeting extends CallWindow>(
  meetings: Meeting[],
  now: Date,
): Meeting[] {
  const isActive = (meeting: Meeting): boolean => isActivePhase(getMeetingPhase(meeting, now));
  const soonestFirst = [...meetings].sort((a, b) => Date.parse(a.opensAt) - Date.parse(b.opensAt));
  return [
    ...soonestFirst.filter(isActive),
    ...soonestFirst.filter((meeting) => !isActive(meeting)).reverse(),
  ];
}

/** "a las 17:30", or "a la 01:30" */
export function formatTimePhrase(instant: string): string {
  const time = formatTime(instant);
  return `a ${time.startsWith('01:') ? 'la' : 'las'} ${time}`;
}

function formatMeetingStart(startsAt: string): string {
  return `el ${formatLongDate(startsAt)} ${formatTimePhrase(startsAt)}`;
}

export function buildInvitationMessage(meeting: MeetingInvitation): string {
  return (
    `Hola, ${getFirstName(meeting.clientName)}. Nuestra videollamada es ` +
    `${formatMeetingStart(meeting.startsAt)} (hora del centro de México) y dura ` +
    `${formatDuration(meeting.durationMin)}. Entra con esta liga, sin instalar nada:\n` +
    meeting.joinUrl
  );
}

export function buildCancellationMessage(meeting: MeetingInvitation): string {
  return (
    `Hola, ${getFirstName(meeting.clientName)}. Tuve que cancelar la videollamada que teníamos ` +
    `${formatMeetingStart(meeting.startsAt)}. ¿Qué otro día te queda bien?`
  );
}

/** A started meeting may keep `currentStartsAt`, although it is in the past. */
export function createMeetingFormSchema(
  currentStartsAt?: string,
): z.ZodType<MeetingSchedule, MeetingFormValues> {
  function isAllowedStart(startsAt: string): boolean {
    const now = new Date();
    const currentMinute = combineDateAndTime(toCalendarDate(now), formatTime(now));
    const isUnchanged = Date.parse(startsAt) === Date.parse(currentStartsAt ?? '');
    return isUnchanged || !isBefore(startsAt, currentMinute);
  }

  return z
    .object({ date: z.string(), time: z.string(), durationMin: z.number(), creditId: z.string() })
    .transform(({ date, time, durationMin, creditId }) => ({
      startsAt: combineDateAndTime(date, time),
      durationMin,
      creditId: creditId === NO_CREDIT ? null : creditId,
    }))
    .refine(({ startsAt }) => isAllowedStart(startsAt), {
      path: ['time'],
      message: 'Esa hora ya pasó. Elige una más adelante.',
    });
}
