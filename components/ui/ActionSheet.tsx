import { type ReactElement, type ReactNode, useRef } from 'react';

import type { Tone } from '@/constants/palette';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export interface SheetAction {
  label: string;
  icon: IconName;
  /** Runs after the sheet has left the screen, so it may open a picker, a dialog or a route. */
  onPress: () => void;
  caption?: string;
  /** `danger` marks a destructive action. */
  tone?: Tone;
  disabled?: boolean;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Falsy entries are skipped, which allows `isAdmin && { … }`. */
  actions: readonly (SheetAction | false | null | undefined)[];
  onClose: () => void;
  /** Displayed above the actions. */
  children?: ReactNode;
}

/** Keep it mounted and toggle `isVisible`: unmounting it drops the chosen action. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet onDismiss={runChosenAction} {...sheetProps}>
      {children}
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={action.tone === 'danger' ? 'danger' : 'text'}
                caption={action.caption}
                leading={<IconTile icon={action.icon} tone={action.tone} />}
                trailing={null}
                disabled={action.disabled}
                onPress={() => chooseAction(action)}
              />
            ),
        )}
      </RowGroup>
    </BottomSheet>
  );
}
