import { FieldArray } from 'formik';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { closeWithToast } from '@/components/ui/closeWithToast';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { useForm } from '@/components/ui/form/useForm';
import type { Option } from '@/components/ui/option';
import { Text } from '@/components/ui/Text';
import type { ParticipantResponse } from '@/lib/api/generated';
import {
  calculateShareCents,
  isSplitComplete,
  SPLIT_TOTAL_PCT,
  sumSharePcts,
} from '@/lib/domain/commission';
import {
  createSplitSchema,
  CREDIT_BROKER,
  LABELED_PARTY,
  MAX_SHARE_COUNT,
  type Share,
  type ShareValues,
  toShareValues,
} from '@/lib/domain/commissionForms';
import { parsePercent } from '@/lib/domain/money';

import { ShareFields } from './ShareFields';
import { SplitTotal } from './SplitTotal';

interface SplitFormSheetProps {
  title: string;
  subtitle?: string;
  shares: Share[];
  users: ParticipantResponse[];
  /** The amount to preview. Null shows percentages only. */
  grossCents: number | null;
  onSubmit: (body: { shares: Share[] }) => Promise<unknown>;
}

/** The split editor, for one credit and for the agency's default. */
export function SplitFormSheet({
  shares,
  users,
  grossCents,
  onSubmit,
  ...titles
}: SplitFormSheetProps): ReactElement {
  const form = useForm({
    schema: createSplitSchema(new Map(users.map((user) => [user.id, user.name]))),
    initialValues: { shares: shares.map(toShareValues) },
    onSubmit,
    onSuccess: () => closeWithToast('Reparto guardado'),
  });
  const sharePcts = form.values.shares.map((share) => parsePercent(share.pct) ?? '0');
  const shareCents = grossCents === null ? [] : calculateShareCents(grossCents, sharePcts);
  const remainingPct = sumSharePcts(sharePcts).negated().plus(SPLIT_TOTAL_PCT);
  const newShare: ShareValues = {
    participant: '',
    partyLabel: '',
    pct: remainingPct.isGreaterThan(0) ? remainingPct.toFixed() : '',
  };

  return (
    <FormSheet
      {...titles}
      form={form}
      submitLabel="Guardar reparto"
      disabledReason={isSplitComplete(sharePcts) ? undefined : 'El reparto debe sumar 100%'}
      footer={<SplitTotal sharePcts={sharePcts} />}
    >
      <FieldArray name="shares">
        {({ push, remove, swap }) => (
          <>
            {sharePcts.map((_, index) => (
              <ShareFields
                key={index}
                index={index}
                participantOptions={listParticipantOptions(users, shares)}
                amountCents={shareCents[index]}
                onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
                onRemove={sharePcts.length > 1 ? () => remove(index) : undefined}
              />
            ))}
            {sharePcts.length < MAX_SHARE_COUNT && (
              <Button
                variant="secondary"
                icon="add"
                label="Agregar participante"
                onPress={() => push(newShare)}
              />
            )}
          </>
        )}
      </FieldArray>
      <Text variant="caption" color="secondaryText" align="center">
        Los centavos que sobren al redondear van al primer participante.
      </Text>
    </FormSheet>
  );
}

/** A deactivated user is offered only when the saved split already names them. */
function listParticipantOptions(users: ParticipantResponse[], shares: Share[]): Option<string>[] {
  const selectableUsers = users.filter(
    (user) => user.active || shares.some((share) => share.userId === user.id),
  );
  return [
    { value: CREDIT_BROKER, label: 'Asesor del crédito' },
    ...selectableUsers.map((user) => ({ value: user.id, label: user.name })),
    { value: LABELED_PARTY, label: 'La agencia u otro' },
  ];
}
