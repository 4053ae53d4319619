import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { DateTimeField } from '@/components/ui/form/DateTimeField';
import { useFormField } from '@/components/ui/form/useFormField';
import { createOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PERIOD_PRESETS, type PeriodPreset } from '@/lib/domain/reportPeriod';

const PRESET_OPTIONS = createOptions(PERIOD_PRESETS, {
  thisMonth: 'Este mes',
  lastMonth: 'Mes pasado',
  thisYear: 'Este año',
  custom: 'Otro',
});

export function PeriodFilter(): ReactElement {
  const { value, setValue } = useFormField<PeriodPreset>('preset');
  return (
    <>
      <SegmentedControl
        label="Periodo"
        options={PRESET_OPTIONS}
        value={value}
        onChange={setValue}
      />
      {value === 'custom' && (
        <Card>
          <DateTimeField name="startDate" label="Desde" mode="date" />
          <DateTimeField name="endDate" label="Hasta" mode="date" />
        </Card>
      )}
    </>
  );
}
