import type { ReactElement } from 'react';

import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';

/** The `hint` and `validityDays` fields of a checklist item or a template item. */
export function RequirementTermsFields(): ReactElement {
  return (
    <>
      <TextField
        name="hint"
        label="Indicación (opcional)"
        placeholder="Por ejemplo: por ambos lados"
        hint="Tu cliente la lee en su liga, debajo del nombre."
      />
      <NumberField
        name="validityDays"
        label="Vigencia (opcional)"
        unit="días"
        hint="Déjala vacía si el documento no vence."
      />
    </>
  );
}
