import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { SPACING } from '@/constants/spacing';
import type { CreditDetail, PortalLinkStatus } from '@/lib/api/generated';
import { formatDate, formatTimeAgo } from '@/lib/domain/dates';
import { useResolvePortalUrl } from '@/lib/queries/portalLinks';

import { listMissingDocuments } from './listMissingDocuments';
import { ReplaceLinkDialog } from './ReplaceLinkDialog';
import { RevokeLinkDialog } from './RevokeLinkDialog';
import { UnavailableLinkSheet } from './UnavailableLinkSheet';
import { useLinkDelivery } from './useLinkDelivery';

type OverlayName = 'options' | 'unavailable' | 'replace' | 'revoke';

function describeLink({ isExpired, expiresAt, lastOpenedAt }: PortalLinkStatus): string {
  const expiry = `${isExpired ? 'Venció' : 'Vence'} el ${formatDate(expiresAt)}`;
  const opening = lastOpenedAt === null ? 'Sin abrir' : `Abierta ${formatTimeAgo(lastOpenedAt)}`;
  return `${expiry}\n${opening}`;
}

/** The state of the credit's link, with its reminder and options. Empty until a link is sent. */
export function PortalLinkCard({ credit }: { credit: CreditDetail }): ReactElement {
  const [openOverlay, setOpenOverlay] = useState<OverlayName | null>(null);
  const requireOnline = useRequireOnline();
  const resolveUrl = useResolvePortalUrl(credit.id);
  const { copyLink, sendReminder } = useLinkDelivery(credit);
  const link = credit.portalLink;

  const withUrl = (onSuccess: (url: string | null) => void): (() => void) =>
    requireOnline(() => resolveUrl.mutate(undefined, { onSuccess, onError: showErrorToast }));
  const getOverlayProps = (name: OverlayName): { isVisible: boolean; onClose: () => void } => ({
    isVisible: openOverlay === name,
    onClose: () => setOpenOverlay(null),
  });

  // The overlays stay mounted without a link, so that the one that revokes it closes normally.
  return (
    <>
      {link && (
        <Card style={styles.card}>
          <ListRow
            title={link.isExpired ? 'Liga vencida' : 'Liga activa'}
            caption={describeLink(link)}
            leading={
              link.isExpired ? (
                <IconTile icon="time-outline" tone="warning" />
              ) : (
                <IconTile icon="link-outline" />
              )
            }
            trailingControl={
              !link.isExpired && (
                <IconButton
                  icon="ellipsis-horizontal"
                  label="Opciones de la liga"
                  onPress={() => setOpenOverlay('options')}
                />
              )
            }
          />
          {listMissingDocuments(credit).length > 0 && (
            <Button
              variant="secondary"
              size="small"
              icon="logo-whatsapp"
              label={link.isExpired ? 'Recordar con liga nueva' : 'Recordar por WhatsApp'}
              isLoading={resolveUrl.isPending}
              onPress={withUrl(sendReminder)}
              style={styles.reminder}
            />
          )}
        </Card>
      )}
      <ActionSheet
        {...getOverlayProps('options')}
        title="Liga del cliente"
        subtitle={credit.clientName}
        actions={[
          {
            label: 'Copiar liga',
            icon: 'copy-outline',
            onPress: withUrl((url) =>
              url === null ? setOpenOverlay('unavailable') : copyLink(url),
            ),
          },
          {
            label: 'Generar nueva liga',
            icon: 'refresh-outline',
            tone: 'warning',
            onPress: requireOnline(() => setOpenOverlay('replace')),
          },
          {
            label: 'Revocar liga',
            icon: 'unlink-outline',
            tone: 'danger',
            onPress: requireOnline(() => setOpenOverlay('revoke')),
          },
        ]}
      />
      <UnavailableLinkSheet credit={credit} {...getOverlayProps('unavailable')} />
      <ReplaceLinkDialog credit={credit} {...getOverlayProps('replace')} />
      <RevokeLinkDialog credit={credit} {...getOverlayProps('revoke')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
  reminder: { marginBottom: SPACING.md },
});
