import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Card } from '@/components/ui/Card';
import { PercentField } from '@/components/ui/form/PercentField';
import { SelectField } from '@/components/ui/form/SelectField';
import { TextField } from '@/components/ui/form/TextField';
import { useFormField } from '@/components/ui/form/useFormField';
import { IconButton } from '@/components/ui/IconButton';
import type { Option } from '@/components/ui/option';
import { Row } from '@/components/ui/Row';
import { SIZES, SPACING } from '@/constants/spacing';
import { TYPOGRAPHY } from '@/constants/typography';
import { LABELED_PARTY } from '@/lib/domain/commissionForms';

/** The height of a field's label, which a control beside the field's box has to skip. */
const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight + SPACING.xs;

interface ShareFieldsProps {
  index: number;
  participantOptions: Option<string>[];
  amountCents: number | undefined;
  onMoveUp: (() => void) | undefined;
  onRemove: (() => void) | undefined;
}

export function ShareFields({
  index,
  participantOptions,
  amountCents,
  onMoveUp,
  onRemove,
}: ShareFieldsProps): ReactElement {
  const path = `shares.${index}`;
  const number = index + 1;
  const participant = useFormField<string>(`${path}.participant`).value;
  return (
    <Card>
      <View style={styles.participantRow}>
        <View style={styles.participant}>
          <SelectField
            name={`${path}.participant`}
            label={`Participante ${number}`}
            placeholder="Elige"
            options={participantOptions}
          />
        </View>
        <View style={[styles.besideField, styles.controls]}>
          {onMoveUp && (
            <IconButton
              variant="plain"
              icon="arrow-up"
              label={`Subir al participante ${number}`}
              onPress={onMoveUp}
            />
          )}
          {onRemove && (
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={`Quitar al participante ${number}`}
              onPress={onRemove}
            />
          )}
        </View>
      </View>
      {participant === LABELED_PARTY && (
        <TextField
          name={`${path}.partyLabel`}
          label="Nombre"
          aria-label={`Nombre del participante ${number}`}
          placeholder="Agencia, inmobiliaria, referido…"
          autoCapitalize="words"
        />
      )}
      <Row style={styles.pctRow}>
        <View style={styles.pct}>
          <PercentField
            name={`${path}.pct`}
            label="Porcentaje"
            aria-label={`Porcentaje del participante ${number}`}
            selectTextOnFocus
          />
        </View>
        {amountCents !== undefined && (
          <View style={styles.besideField}>
            <AmountText cents={amountCents} variant="heading" />
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  participantRow: { flexDirection: 'row', alignItems: 'flex-start' },
  participant: { flex: 1 },
  besideField: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.input,
    marginTop: LABEL_HEIGHT,
  },
  controls: { marginLeft: SPACING.xs, marginRight: -SPACING.md },
  pctRow: { alignItems: 'flex-start' },
  pct: { width: '45%' },
});
