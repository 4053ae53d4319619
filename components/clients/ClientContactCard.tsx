import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { RADII, SPACING } from '@/constants/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { ClientDetail } from '@/lib/api/generated';
import { formatDate } from '@/lib/domain/dates';
import { buildTelUrl, buildWhatsAppUrl, formatPhone } from '@/lib/domain/phone';
import { useIsAdmin } from '@/lib/session/useSession';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';

export function ClientContactCard({ client }: { client: ClientDetail }): ReactElement {
  const styles = useStyles();
  const isAdmin = useIsAdmin();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={client.fullName} size="large" />
        <View style={styles.titles}>
          <Text role="heading" variant="subtitle">
            {client.fullName}
          </Text>
          <Text variant="caption" color="secondaryText">
            Cliente desde el {formatDate(client.createdAt)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <ContactButton icon="call-outline" label="Llamar" url={buildTelUrl(client.phone)} />
        <ContactButton icon="logo-whatsapp" label="WhatsApp" url={buildWhatsAppUrl(client.phone)} />
        {client.email !== null && (
          <ContactButton icon="mail-outline" label="Correo" url={buildMailUrl(client.email)} />
        )}
      </View>
      <Divider />
      <ContactDetail label="Teléfono" value={formatPhone(client.phone)} />
      {client.email !== null && <ContactDetail label="Correo" value={client.email} />}
      {client.curp !== null && <ContactDetail label="CURP" value={client.curp} />}
      {isAdmin && <ContactDetail label="Asesor" value={client.ownerName} />}
    </Card>
  );
}

/** "?" and "&" are valid in an address, and unescaped they would start mail headers. */
function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

function ContactButton({
  icon,
  label,
  url,
}: {
  icon: IconName;
  label: string;
  url: string;
}): ReactElement {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  return (
    <Touchable aria-label={label} onPress={() => openUrl(url)} style={styles.button}>
      <Icon name={icon} color="success" />
      <Text variant="captionStrong" color="success" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

function ContactDetail({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  value: { maxWidth: '100%' },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors.tints.success,
  },
}));
