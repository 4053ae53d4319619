/** Rules and wording of a credit's checklist. */
import { z } from 'zod';

import { countDaysBetween, formatRelativeDay, formatTimeAgo, getToday } from './dates';
import { createNameField, createNoteField } from './fields';
import { formatCount, joinCaption, pluralize } from './text';

/** The order of a group's rows: what needs the broker comes first. */
const STATUS_ORDER = ['uploaded', 'rejected', 'missing', 'approved', 'not_applicable'] as const;
const EXPIRY_WARNING_DAYS = 7;

interface ChecklistFile {
  status: 'pending' | 'approved' | 'rejected' | 'superseded';
  uploadedAt: string;
}

interface ChecklistItem {
  id: string;
  group: 'client' | 'co_borrower' | 'property';
  label: string;
  status: (typeof STATUS_ORDER)[number];
  rejectReason: string | null;
  requestedAt: string;
  expiresOn: string | null;
  files: ChecklistFile[];
}

export type ExpiryState = 'valid' | 'expiring' | 'expired';

export const coBorrowerSchema = z.object({
  name: createNameField('Escribe el nombre del coacreditado.'),
});

export const rejectionSchema = z.object({
  rejectReason: createNoteField('Elige un motivo o escribe el tuyo.'),
  scope: z.enum(['all', 'current', 'incomplete']),
});

export const pdfPasswordSchema = z.object({
  password: z.string().min(1, 'Escribe la contraseña del PDF.'),
});

/** Pending and approved files. Rejected and superseded ones are kept only as a record. */
export function isCurrentFile({ status }: ChecklistFile): boolean {
  return status === 'pending' || status === 'approved';
}

export function isApplicable({ status }: ChecklistItem): boolean {
  return status !== 'not_applicable';
}

export function isChecklistComplete(items: ChecklistItem[]): boolean {
  const applicableItems = items.filter(isApplicable);
  return applicableItems.length > 0 && applicableItems.every((item) => item.status === 'approved');
}

/** Whether the next step is the client's: something is missing and nothing awaits a review. */
export function isWaitingForClient(items: ChecklistItem[]): boolean {
  const statuses = new Set(items.map(({ status }) => status));
  return !statuses.has('uploaded') && (statuses.has('missing') || statuses.has('rejected'));
}

export function sortByUrgency<Item extends ChecklistItem>(items: Item[]): Item[] {
  const getRank = (item: Item): number =>
    STATUS_ORDER.indexOf(getExpiryState(item) === 'valid' ? item.status : 'missing');
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the next item that awaits a review, wrapping around the checklist. */
export function findNextToReview<Item extends ChecklistItem>(
  items: Item[],
  currentId: string,
): Item | undefined {
  const currentIndex = items.findIndex((item) => item.id === currentId);
  return [...items.slice(currentIndex + 1), ...items.slice(0, Math.max(currentIndex, 0))].find(
    (item) => item.status === 'uploaded',
  );
}

export function getExpiryState({ expiresOn }: ChecklistItem): ExpiryState {
  if (expiresOn === null) return 'valid';
  const remainingDays = countDaysBetween(getToday(), expiresOn);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}

/** "vence en 3 días" or "venció ayer" */
export function formatExpiry(expiresOn: string): string {
  return `${expiresOn < getToday() ? 'venció' : 'vence'} ${formatRelativeDay(expiresOn)}`;
}

/** Names an item outside its group, where the co-borrower's INE must differ from the client's. */
export function formatItemLabel({ label, group }: ChecklistItem): string {
  return group === 'co_borrower' ? `${label} (coacreditado)` : label;
}

/** "2 de 5 aprobados" */
export function formatApprovalCount(items: ChecklistItem[]): string | undefined {
  const totalCount = items.filter(isApplicable).length;
  const approvedCount = items.filter((item) => item.status === 'approved').length;
  return totalCount > 0 ? `${approvedCount} de ${formatCount(totalCount, 'aprobado')}` : undefined;
}

export function formatItemCaption(item: ChecklistItem): string | null {
  const currentFiles = item.files.filter(isCurrentFile);
  const fileCount = formatCount(currentFiles.length, 'archivo');
  switch (item.status) {
    case 'uploaded': {
      const lastFile = currentFiles.at(-1);
      return joinCaption(fileCount, lastFile && formatTimeAgo(lastFile.uploadedAt));
    }
    case 'approved':
      return joinCaption(fileCount, item.expiresOn && formatExpiry(item.expiresOn));
    case 'rejected':
      return item.rejectReason;
    case 'missing':
      return `Pedido ${formatRelativeDay(item.requestedAt)}`;
    case 'not_applicable':
      return null;
  }
}

/** The sentence, with a leading space, that warns of the files deleted along with `items`. */
export function describeFileLoss(items: ChecklistItem[]): string {
  const fileCount = items.flatMap((item) => item.files).length;
  if (fileCount === 0) return '';
  const verb = pluralize(fileCount, 'eliminará', 'eliminarán');
  return ` Se ${verb} para siempre ${formatCount(fileCount, 'archivo')}.`;
}
