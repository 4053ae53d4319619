import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormField } from '@/components/ui/form/useFormField';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { STAGE_LABELS } from '@/constants/labels';
import type { Stage } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/DeviceContext';

import { describeStageMove } from './stageMoves';

interface StageMoveFieldProps {
  fromStage: Stage;
  allowedStages: readonly Stage[];
}

/** The `toStage` field: one radio row for each allowed move. */
export function StageMoveField({ fromStage, allowedStages }: StageMoveFieldProps): ReactElement {
  const { haptics } = useDevice();
  const { value, setValue } = useFormField<Stage>('toStage');

  function selectStage(stage: Stage): void {
    haptics.play('selection');
    setValue(stage);
  }

  return (
    <View role="radiogroup" aria-label="Nueva etapa">
      <RowGroup>
        {allowedStages.map((stage) => {
          const { caption, icon, tone } = describeStageMove(fromStage, stage);
          const isSelected = stage === value;
          return (
            <Touchable
              key={stage}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectStage(stage)}
            >
              <ListRow
                leading={<IconTile icon={icon} tone={tone} />}
                title={STAGE_LABELS[stage]}
                caption={caption}
                trailing={
                  <Icon
                    name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                    color={isSelected ? tone : 'secondaryText'}
                    size={24}
                  />
                }
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}
