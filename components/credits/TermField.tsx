import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/form/NumberField';
import { useFormField } from '@/components/ui/form/useFormField';
import { MAX_TERM_YEARS, MIN_TERM_YEARS } from '@/lib/domain/creditForm';

const COMMON_TERMS = ['10', '15', '20', '25'];

/** The `termYears` field: a chip for each common term, and an input for any other. */
export function TermField(): ReactElement {
  const { value, setValue } = useFormField<string>('termYears');
  const [isCustom, setIsCustom] = useState(!COMMON_TERMS.includes(value));

  function selectTerm(term: string): void {
    setIsCustom(false);
    setValue(term);
  }

  return (
    <>
      <Field label="Plazo en años">
        <ChipRow>
          {COMMON_TERMS.map((term) => (
            <Chip
              key={term}
              label={term}
              aria-label={`${term} años`}
              isSelected={!isCustom && term === value}
              onPress={() => selectTerm(term)}
            />
          ))}
          <Chip label="Otro" isSelected={isCustom} onPress={() => setIsCustom(true)} />
        </ChipRow>
      </Field>
      {isCustom && (
        <NumberField
          name="termYears"
          label="Otro plazo"
          unit="años"
          hint={`De ${MIN_TERM_YEARS} a ${MAX_TERM_YEARS} años.`}
          selectTextOnFocus
        />
      )}
    </>
  );
}
