import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/palette';
import type {
  CreditDetail,
  DocumentFileResponse,
  DocumentGroup,
  DocumentRequirementResponse,
  FileStatus,
  RequirementStatus,
} from '@/lib/api/generated';
import { type ExpiryState, getExpiryState } from '@/lib/domain/documents';

interface StatusPresentation {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_PRESENTATIONS: Record<
  RequirementStatus | FileStatus | 'incomplete' | Exclude<ExpiryState, 'valid'>,
  StatusPresentation
> = {
  missing: { label: 'Falta', tone: 'warning', icon: 'time-outline' },
  uploaded: { label: 'Por revisar', tone: 'info', icon: 'eye-outline' },
  pending: { label: 'Por revisar', tone: 'info', icon: 'eye-outline' },
  approved: { label: 'Aprobado', tone: 'success', icon: 'checkmark' },
  rejected: { label: 'Rechazado', tone: 'danger', icon: 'close' },
  incomplete: { label: 'Incompleto', tone: 'warning', icon: 'time-outline' },
  expiring: { label: 'Por vencer', tone: 'warning', icon: 'hourglass-outline' },
  expired: { label: 'Vencido', tone: 'danger', icon: 'hourglass-outline' },
  not_applicable: { label: 'No aplica', tone: 'neutral', icon: 'remove' },
  superseded: { label: 'Reemplazado', tone: 'neutral', icon: 'archive-outline' },
};

export const GROUP_TITLES: Record<DocumentGroup, string> = {
  client: 'Del cliente',
  co_borrower: 'Del coacreditado',
  property: 'Del inmueble',
};

export function listGroups({ coBorrowerName }: CreditDetail): DocumentGroup[] {
  return coBorrowerName === null ? ['client', 'property'] : ['client', 'co_borrower', 'property'];
}

/** Expiry matters only while the credit can still ask for a new copy. */
export function getRequirementPresentation(
  credit: CreditDetail,
  requirement: DocumentRequirementResponse,
): StatusPresentation {
  const expiryState = credit.isEditable ? getExpiryState(requirement) : 'valid';
  return STATUS_PRESENTATIONS[expiryState === 'valid' ? requirement.status : expiryState];
}

export function getFilePresentation(file: DocumentFileResponse): StatusPresentation {
  return STATUS_PRESENTATIONS[file.isIncomplete ? 'incomplete' : file.status];
}
