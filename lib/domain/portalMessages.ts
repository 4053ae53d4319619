import { getFirstName } from './text';

/** A longer list would push the link out of view in the chat. */
const MAX_LISTED_DOCUMENT_COUNT = 8;

export interface MissingDocument {
  label: string;
  rejectReason: string | null;
}

interface ReminderOptions {
  clientName: string;
  missingDocuments: readonly MissingDocument[];
  /** `null` when this phone does not hold the active link. */
  url: string | null;
}

/** The URL ends each message, on its own line, so that no punctuation becomes part of it. */
export function buildInvitationMessage(clientName: string, url: string): string {
  return (
    `Hola, ${getFirstName(clientName)}. En esta liga puedes subir tus documentos y ver cómo va ` +
    `tu crédito. Es personal, no la compartas:\n${url}`
  );
}

export function buildReminderMessage({
  clientName,
  missingDocuments,
  url,
}: ReminderOptions): string {
  const isSingle = missingDocuments.length === 1;
  const lines = missingDocuments
    .slice(0, MAX_LISTED_DOCUMENT_COUNT)
    .map(({ label, rejectReason }) => `• ${label}${rejectReason ? ` (${rejectReason})` : ''}`);
  if (missingDocuments.length > lines.length) {
    lines.push(`• y ${missingDocuments.length - lines.length} más`);
  }
  const request = `Puedes ${isSingle ? 'subirlo' : 'subirlos'}`;
  return [
    `Hola, ${getFirstName(clientName)}. Para avanzar con tu crédito nos ${isSingle ? 'falta' : 'faltan'}:`,
    lines.join('\n'),
    url === null ? `${request} en la liga que ya te enviamos.` : `${request} aquí:\n${url}`,
  ].join('\n\n');
}
