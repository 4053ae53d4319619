import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { AmountField } from '@/components/ui/form/AmountField';
import { useFormField } from '@/components/ui/form/useFormField';
import { formatCents, parseAmount } from '@/lib/domain/money';
import { calculateDownPaymentCents } from '@/lib/domain/simulation';

const SHORTCUT_PCTS = [10, 15, 20, 30];

/** The down payment, with shortcuts for the usual percentages once the property has a value. */
export function DownPaymentField(): ReactElement {
  const { value, setValue } = useFormField<string>('downPaymentCents');
  const propertyValueCents = parseAmount(useFormField<string>('propertyValueCents').value);
  return (
    <View>
      <AmountField name="downPaymentCents" label="Enganche" />
      {propertyValueCents !== null && propertyValueCents > 0 && (
        <ChipRow>
          {SHORTCUT_PCTS.map((pct) => {
            const cents = calculateDownPaymentCents(propertyValueCents, pct);
            return (
              <Chip
                key={pct}
                label={`${pct}%`}
                aria-label={`${pct}% de enganche`}
                isSelected={parseAmount(value) === cents}
                onPress={() => setValue(formatCents(cents))}
              />
            );
          })}
        </ChipRow>
      )}
    </View>
  );
}
