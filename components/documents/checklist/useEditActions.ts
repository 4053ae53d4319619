import { router } from 'expo-router';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { showErrorToast, showToast, showUndoToast } from '@/components/ui/toast';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { isApplicable } from '@/lib/domain/documents';
import { useSetApplicability } from '@/lib/queries/documents';

import { getRequirementPath, type RequirementScope } from '../requirementScope';

/** The actions that fit an item to the case: "No aplica", and its form. */
export function useEditActions({ credit, requirement }: RequirementScope): SheetAction[] {
  const requireOnline = useRequireOnline();
  const { mutateAsync: setApplicability } = useSetApplicability();
  const path = getRequirementPath({ credit, requirement });

  function markApplicable(): void {
    setApplicability({ path, body: { isApplicable: true } }).then(
      () => showToast(`${requirement.label} vuelve a la lista`),
      showErrorToast,
    );
  }

  function markNotApplicable(): void {
    setApplicability({ path, body: { isApplicable: false } }).then(
      () => showUndoToast(`${requirement.label} ya no se pedirá`, markApplicable),
      showErrorToast,
    );
  }

  const applicabilityAction: SheetAction = isApplicable(requirement)
    ? {
        label: 'No aplica',
        caption: 'Deja de pedirse y no entra al expediente',
        icon: 'remove',
        tone: 'neutral',
        onPress: requireOnline(markNotApplicable),
      }
    : {
        label: 'Sí aplica',
        caption: 'Vuelve a contar para el expediente',
        icon: 'arrow-undo-outline',
        onPress: requireOnline(markApplicable),
      };

  return [
    applicabilityAction,
    {
      label: 'Editar o quitar documento',
      icon: 'create-outline',
      tone: 'neutral',
      onPress: requireOnline(() =>
        router.push(`/sheets/document-form?creditId=${credit.id}&requirementId=${requirement.id}`),
      ),
    },
  ];
}
