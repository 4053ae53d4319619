import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/spacing';
import { formatItemCaption } from '@/lib/domain/documents';

import { getRequirementPresentation } from '../presentation';
import type { RequirementScope } from '../requirementScope';
import { UploadStatus } from '../upload/UploadStatus';

interface RequirementRowProps extends RequirementScope {
  onPress?: () => void;
}

export function RequirementRow({
  credit,
  requirement,
  onPress,
}: RequirementRowProps): ReactElement {
  const { label, tone, icon } = getRequirementPresentation(credit, requirement);
  return (
    <>
      <ListRow
        title={requirement.label}
        caption={formatItemCaption(
          credit.isEditable ? requirement : { ...requirement, expiresOn: null },
        )}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={<Badge label={label} tone={tone} />}
        onPress={onPress}
      />
      <UploadStatus requirementId={requirement.id} style={styles.uploads} />
    </>
  );
}

const styles = StyleSheet.create({
  uploads: { paddingBottom: SPACING.md },
});
