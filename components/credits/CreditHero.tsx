import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Row';
import { StepBar } from '@/components/ui/StepBar';
import { Text } from '@/components/ui/Text';
import { PIPELINE_STAGES, STAGE_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/spacing';
import type { CreditDetail } from '@/lib/api/generated';
import { describeStageAge } from '@/lib/domain/creditText';
import { formatCents } from '@/lib/domain/money';
import { formatCount, joinCaption } from '@/lib/domain/text';
import { useCurrentUser } from '@/lib/session/useSession';

export function CreditHero({ credit }: { credit: CreditDetail }): ReactElement {
  const user = useCurrentUser();
  const { signedCents, requestedCents, propertyValueCents, termYears } = credit;
  // A rejected or cancelled credit is outside the pipeline and has no completed step.
  const stepNumber = PIPELINE_STAGES.findIndex((stage) => stage === credit.stage) + 1;
  const nextStage = stepNumber > 0 ? PIPELINE_STAGES[stepNumber] : undefined;
  const terms = joinCaption(
    signedCents !== null &&
      signedCents !== requestedCents &&
      `Solicitó ${formatCents(requestedCents)}`,
    propertyValueCents !== null && `Inmueble ${formatCents(propertyValueCents)}`,
    termYears !== null && formatCount(termYears, 'año'),
  );

  return (
    <HeroCard>
      <Row>
        <HeroCaption text={signedCents === null ? 'Monto solicitado' : 'Monto firmado'} />
        {credit.brokerUserId !== user.id && <HeroCaption text={`Asesor: ${credit.brokerName}`} />}
      </Row>
      <AmountText variant="display" color="heroText" cents={signedCents ?? requestedCents} />
      {terms !== '' && <HeroCaption text={terms} />}
      <View style={styles.stepper}>
        <StepBar
          isOnHero
          label="Avance del crédito"
          stepCount={PIPELINE_STAGES.length}
          completedCount={stepNumber}
        />
        <Row>
          <Text variant="bodyStrong" color="heroText">
            {STAGE_LABELS[credit.stage]}
          </Text>
          <HeroCaption
            text={nextStage ? `Sigue: ${STAGE_LABELS[nextStage]}` : describeStageAge(credit)}
          />
        </Row>
      </View>
    </HeroCard>
  );
}

function HeroCaption({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="heroSecondaryText" style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.xs, marginTop: SPACING.sm },
  caption: { flexShrink: 1 },
});
