import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import { HeroCard } from '@/components/ui/HeroCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { SPACING } from '@/constants/spacing';
import type { CreditDetail } from '@/lib/api/generated';
import { buildCongratulationMessage, describeStageAge } from '@/lib/domain/creditText';
import { buildWhatsAppUrl } from '@/lib/domain/phone';
import { getFirstName, joinCaption } from '@/lib/domain/text';

import { ConfettiBurst } from './ConfettiBurst';

export function SigningCelebration({ credit }: { credit: CreditDetail }): ReactElement {
  const openUrl = useOpenUrl();
  const footer = (
    <>
      <Button
        icon="logo-whatsapp"
        label="Felicitar por WhatsApp"
        onPress={() =>
          openUrl(buildWhatsAppUrl(credit.clientPhone, buildCongratulationMessage(credit)))
        }
      />
      <Button variant="secondary" label="Listo" onPress={closeScreen} />
    </>
  );

  return (
    <Sheet title="" footer={footer}>
      <View style={styles.content}>
        <ConfettiBurst icon="key-outline" />
        <Text role="heading" variant="title" align="center">
          ¡Crédito firmado!
        </Text>
        <HeroCard>
          <Text variant="caption" color="heroSecondaryText">
            {credit.clientName}
          </Text>
          <AmountText
            variant="display"
            color="heroText"
            cents={credit.signedCents ?? credit.requestedCents}
          />
          <Text variant="caption" color="heroSecondaryText">
            {joinCaption(credit.bankName, describeStageAge(credit))}
          </Text>
        </HeroCard>
        <Text color="secondaryText" align="center">
          Dale tú la buena noticia a {getFirstName(credit.clientName)}.
        </Text>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
