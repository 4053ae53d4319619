import { isEqual } from 'date-fns/isEqual';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOfferReminders } from '@/components/reminders/useReminderPermission';
import { closeScreen } from '@/components/ui/closeScreen';
import { ChipsField } from '@/components/ui/form/ChipsField';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { SelectField } from '@/components/ui/form/SelectField';
import { useForm } from '@/components/ui/form/useForm';
import { showToast } from '@/components/ui/toast';
import type { ClientDetail, MeetingResponse } from '@/lib/api/generated';
import { formatCreditName } from '@/lib/domain/creditText';
import {
  combineDateAndTime,
  formatDuration,
  formatTime,
  getNextFullHour,
  getToday,
  toCalendarDate,
} from '@/lib/domain/dates';
import {
  createMeetingFormSchema,
  DEFAULT_MEETING_DURATION_MIN,
  getMeetingPhase,
  MEETING_DURATIONS_MIN,
  type MeetingFormValues,
  NO_CREDIT,
} from '@/lib/domain/meetings';
import { formatCents } from '@/lib/domain/money';
import { joinCaption } from '@/lib/domain/text';
import { useCreateMeeting, useRescheduleMeeting } from '@/lib/queries/meetings';
import { useIdempotencyHeaders } from '@/lib/queries/useIdempotencyHeaders';

import { OverlapWarning } from './OverlapWarning';

const DURATION_OPTIONS = MEETING_DURATIONS_MIN.map((value) => ({
  value,
  label: formatDuration(value),
}));

interface MeetingFormProps {
  title: string;
  client: ClientDetail;
  /** The meeting to reschedule. Without it, the form creates one. */
  meeting?: MeetingResponse;
}

function getInitialValues(meeting: MeetingResponse | undefined): MeetingFormValues {
  const now = new Date();
  const start =
    meeting && getMeetingPhase(meeting, now) !== 'ended'
      ? { date: toCalendarDate(meeting.startsAt), time: formatTime(meeting.startsAt) }
      : getNextFullHour(now);
  return {
    ...start,
    durationMin: meeting?.durationMin ?? DEFAULT_MEETING_DURATION_MIN,
    creditId: meeting?.creditId ?? NO_CREDIT,
  };
}

function getSuccessMessage(saved: MeetingResponse, previous: MeetingResponse | undefined): string {
  if (!previous) return 'Sesión agendada';
  return isEqual(saved.startsAt, previous.startsAt)
    ? 'Cambios guardados'
    : 'Sesión reagendada con la misma liga. Avísale a tu cliente.';
}

export function MeetingForm({ title, client, meeting }: MeetingFormProps): ReactElement {
  const createMeeting = useCreateMeeting();
  const rescheduleMeeting = useRescheduleMeeting();
  const headers = useIdempotencyHeaders();
  const offerReminders = useOfferReminders();

  const form = useForm({
    schema: createMeetingFormSchema(meeting?.startsAt),
    initialValues: getInitialValues(meeting),
    onSubmit: (body) =>
      meeting
        ? rescheduleMeeting.mutateAsync({ path: { meeting_id: meeting.id }, body })
        : createMeeting.mutateAsync({ path: { client_id: client.id }, body, headers }),
    onSuccess: (savedMeeting) => {
      if (meeting) closeScreen();
      else router.replace(`/meetings/${savedMeeting.id}`);
      showToast(getSuccessMessage(savedMeeting, meeting));
      offerReminders();
    },
  });

  const creditOptions = client.credits.map((credit) => ({
    value: credit.id,
    label: joinCaption(formatCreditName(credit), formatCents(credit.requestedCents)),
  }));

  return (
    <FormSheet
      form={form}
      title={title}
      subtitle={client.fullName}
      submitLabel={meeting ? 'Guardar cambios' : 'Agendar y crear liga'}
    >
      <DateTimeField name="date" label="Fecha" mode="date" minimumDate={getToday()} />
      <DateTimeField name="time" label="Hora" mode="time" hint="Hora del centro de México." />
      <ChipsField name="durationMin" label="Duración" options={DURATION_OPTIONS} />
      {!form.isSubmitting && !form.status?.isSaved && (
        <OverlapWarning
          clientId={client.id}
          startsAt={combineDateAndTime(form.values.date, form.values.time)}
          durationMin={form.values.durationMin}
          meetingId={meeting?.id}
        />
      )}
      {creditOptions.length > 0 && (
        <SelectField
          name="creditId"
          label="Crédito (opcional)"
          options={[{ value: NO_CREDIT, label: 'Ninguno en particular' }, ...creditOptions]}
        />
      )}
    </FormSheet>
  );
}
