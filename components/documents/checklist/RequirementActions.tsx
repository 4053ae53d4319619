import type { ReactElement } from 'react';

import type { RequirementScope } from '../requirementScope';
import { UploadSheet } from '../upload/UploadSheet';
import { useEditActions } from './useEditActions';

interface RequirementActionsProps extends RequirementScope {
  isVisible: boolean;
  onClose: () => void;
}

/** What can be done with an item that has no files. */
export function RequirementActions(props: RequirementActionsProps): ReactElement {
  const editActions = useEditActions(props);
  return <UploadSheet {...props} otherActions={editActions} />;
}
