import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { STAGE_LABELS } from '@/constants/labels';
import type { CreditDetail } from '@/lib/api/generated';
import { formatCreditName } from '@/lib/domain/creditText';
import { buildTelUrl, buildWhatsAppUrl, formatPhone } from '@/lib/domain/phone';
import { useIsAdmin } from '@/lib/session/useSession';

/** The header buttons of a credit: WhatsApp, and a menu of the less frequent actions. */
export function CreditMenu({ credit }: { credit: CreditDetail }): ReactElement {
  const isAdmin = useIsAdmin();
  const openUrl = useOpenUrl();
  const requireOnline = useRequireOnline();
  const openForm = requireOnline((href: Href) => router.push(href));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="logo-whatsapp"
        label="Escribir por WhatsApp"
        onPress={() => openUrl(buildWhatsAppUrl(credit.clientPhone))}
      />
      <IconButton icon="ellipsis-horizontal" label="Más opciones" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={credit.clientName}
        subtitle={formatCreditName(credit)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            label: 'Llamar',
            caption: formatPhone(credit.clientPhone),
            icon: 'call-outline',
            onPress: () => openUrl(buildTelUrl(credit.clientPhone)),
          },
          {
            label: 'Ver cliente',
            icon: 'person-outline',
            onPress: () => router.push(`/clients/${credit.clientId}`),
          },
          credit.isEditable && {
            label: 'Editar solicitud',
            icon: 'create-outline',
            tone: 'info',
            onPress: () => openForm(`/sheets/credit-form?creditId=${credit.id}`),
          },
          {
            label: 'Ofertas de bancos',
            icon: 'git-compare-outline',
            tone: 'info',
            onPress: () => router.push(`/credits/${credit.id}/offers`),
          },
          isAdmin &&
            credit.stage === 'firmado' && {
              label: 'Corregir firma',
              caption: 'Cambia la fecha o el monto firmado',
              icon: 'pencil-outline',
              tone: 'warning',
              onPress: () => openForm(`/sheets/signing-correction?creditId=${credit.id}`),
            },
          credit.revertStage && {
            label: 'Deshacer último cambio',
            caption: `Regresa a ${STAGE_LABELS[credit.revertStage]}`,
            icon: 'arrow-undo-outline',
            tone: 'warning',
            onPress: () => openForm(`/sheets/stage-revert?creditId=${credit.id}`),
          },
        ]}
      />
    </>
  );
}
