import { type FormikErrors, useFormik } from 'formik';

import { getToday } from '@/lib/domain/dates';
import { getPresetPeriod, type PeriodPreset, type ReportPeriod } from '@/lib/domain/reportPeriod';

interface PeriodValues extends ReportPeriod {
  preset: PeriodPreset;
}

interface PeriodForm {
  form: ReturnType<typeof useFormik<PeriodValues>>;
  /** Undefined while the custom dates are reversed. */
  period: ReportPeriod | undefined;
}

function resolvePeriod({ preset, startDate, endDate }: PeriodValues): ReportPeriod | undefined {
  if (preset !== 'custom') return getPresetPeriod(preset, getToday());
  return startDate <= endDate ? { startDate, endDate } : undefined;
}

function validatePeriod(values: PeriodValues): FormikErrors<PeriodValues> {
  if (resolvePeriod(values)) return {};
  return { endDate: 'La fecha final no puede ser anterior a la inicial.' };
}

/** The period filter. Each change applies at once, so the form is never submitted. */
export function usePeriodForm(): PeriodForm {
  const form = useFormik<PeriodValues>({
    initialValues: { preset: 'thisMonth', ...getPresetPeriod('thisMonth', getToday()) },
    initialTouched: { endDate: true },
    validate: validatePeriod,
    onSubmit: () => undefined,
  });
  return { form, period: resolvePeriod(form.values) };
}
