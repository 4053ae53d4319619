import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { formatExpiry, getExpiryState } from '@/lib/domain/documents';
import { capitalize } from '@/lib/domain/text';

import { getRequirementPresentation } from '../presentation';
import type { RequirementScope } from '../requirementScope';

/** A longer reason would leave no room for the page. The checklist shows it whole. */
const MAX_MESSAGE_LENGTH = 140;

/** What the reviewer needs to know about the item, above its pages. */
export function StatusNotice({ credit, requirement }: RequirementScope): ReactElement | null {
  const message = credit.isEditable && describeStatus({ credit, requirement });
  if (!message) return null;
  const { tone, icon } = getRequirementPresentation(credit, requirement);
  return <Notice tone={tone} icon={icon} message={truncateText(message)} />;
}

function truncateText(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_MESSAGE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_MESSAGE_LENGTH).join('') + ellipsis;
}

function describeStatus({ requirement }: RequirementScope): string | null {
  const { status, expiresOn, rejectReason, hint, files } = requirement;
  switch (status) {
    case 'uploaded':
      return hint && `Se pidió así: ${hint}`;
    case 'rejected':
      return `${files.some((file) => file.isIncomplete) ? 'Incompleto' : 'Rechazado'}: ${rejectReason}`;
    case 'approved':
      if (expiresOn === null) return null;
      return getExpiryState(requirement) === 'valid'
        ? `${capitalize(formatExpiry(expiresOn))}.`
        : `${capitalize(formatExpiry(expiresOn))}. Pídelo de nuevo para tener uno reciente.`;
    case 'missing':
      return files.length > 0 ? 'Se pidió de nuevo. Estos son los archivos anteriores.' : null;
    case 'not_applicable':
      return 'No aplica: no se pide ni entra al expediente.';
  }
}
