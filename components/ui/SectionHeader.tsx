import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/palette';
import { SPACING } from '@/constants/spacing';

import { Badge } from './Badge';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number | string;
  countTone?: Tone;
  caption?: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
}

export function SectionHeader({
  title,
  count,
  countTone,
  caption,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && <Badge label={count} tone={countTone} />}
      {caption !== undefined && (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      )}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  // The touch target extends into the gaps around the header, which keeps its height.
  action: { marginVertical: -SPACING.sm },
});
