import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Text } from '@/components/ui/Text';

import { listMissingDocuments } from './listMissingDocuments';
import { type LinkOverlayProps, ReplaceLinkDialog } from './ReplaceLinkDialog';
import { useLinkDelivery } from './useLinkDelivery';

/** The options when the credit has an active link that this phone does not hold. */
export function UnavailableLinkSheet({ credit, ...sheetProps }: LinkOverlayProps): ReactElement {
  const [isReplacing, setIsReplacing] = useState(false);
  const { sendReminder } = useLinkDelivery(credit);
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title="La liga no está en este teléfono"
        actions={[
          listMissingDocuments(credit).length > 0 && {
            label: 'Recordar sin la liga',
            caption: 'Por WhatsApp, con lo que falta',
            icon: 'logo-whatsapp',
            onPress: () => sendReminder(null),
          },
          {
            label: 'Generar nueva liga',
            caption: 'La anterior deja de funcionar',
            icon: 'refresh-outline',
            tone: 'warning',
            onPress: () => setIsReplacing(true),
          },
        ]}
      >
        <Text color="secondaryText">
          Sigue activa, pero solo se guarda en el teléfono que la generó, hasta cerrar sesión.
        </Text>
      </ActionSheet>
      <ReplaceLinkDialog
        credit={credit}
        isVisible={isReplacing}
        onClose={() => setIsReplacing(false)}
      />
    </>
  );
}
