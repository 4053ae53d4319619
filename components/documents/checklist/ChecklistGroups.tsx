import { router } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CreditDetail, DocumentRequirementResponse } from '@/lib/api/generated';
import { formatApprovalCount, sortByUrgency } from '@/lib/domain/documents';

import { GROUP_TITLES, listGroups } from '../presentation';
import { getViewerHref } from '../requirementScope';
import { RequirementActions } from './RequirementActions';
import { RequirementRow } from './RequirementRow';

export function ChecklistGroups({ credit }: { credit: CreditDetail }): ReactElement {
  // The selection outlives the sheet, whose chosen action runs once it has closed.
  const [selection, setSelection] = useState({ requirementId: '', isSheetVisible: false });
  const selectedRequirement = credit.documents.find(({ id }) => id === selection.requirementId);

  function getPressHandler(requirement: DocumentRequirementResponse): (() => void) | undefined {
    if (requirement.files.length > 0) {
      return () => router.push(getViewerHref({ credit, requirement }));
    }
    if (!credit.isEditable) return undefined;
    return () => setSelection({ requirementId: requirement.id, isSheetVisible: true });
  }

  return (
    <>
      {listGroups(credit).map((group) => {
        const requirements = credit.documents.filter((item) => item.group === group);
        if (requirements.length === 0) return null;
        return (
          <Fragment key={group}>
            <SectionHeader
              title={GROUP_TITLES[group]}
              caption={formatApprovalCount(requirements)}
            />
            <RowGroup>
              {(credit.isEditable ? sortByUrgency(requirements) : requirements).map((item) => (
                <RequirementRow
                  key={item.id}
                  credit={credit}
                  requirement={item}
                  onPress={getPressHandler(item)}
                />
              ))}
            </RowGroup>
          </Fragment>
        );
      })}
      {selectedRequirement && (
        <RequirementActions
          credit={credit}
          requirement={selectedRequirement}
          isVisible={selection.isSheetVisible}
          onClose={() => setSelection({ ...selection, isSheetVisible: false })}
        />
      )}
    </>
  );
}
