/** The files that a checklist item accepts, and the pages that they make. */

const MAX_FILE_BYTES = 15 * 1024 * 1024;
const EXTENSIONS_BY_MIME: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/heif': 'heic',
};
const ACCEPTED_NAME_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;
const UNKNOWN_MIME = 'application/octet-stream';
/** The order of the viewer's pages: what awaits a review comes first. */
const FILE_STATUS_ORDER = ['pending', 'approved', 'rejected', 'superseded'] as const;

export const ACCEPTED_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME);

interface PickedFile {
  name: string;
  mimeType: string | null;
  sizeBytes: number;
}

interface StoredFile {
  status: (typeof FILE_STATUS_ORDER)[number];
  pageCount: number;
}

export interface FilePage<File> {
  file: File;
  fileNumber: number;
  pageNumber: number;
}

/**
 * Returns why `file` cannot be uploaded, or null. The server decides the type by content, so a
 * file is refused here only when it declares another type and its name does not disagree.
 */
export function findFileProblem({ name, mimeType, sizeBytes }: PickedFile): string | null {
  const declaresOtherType =
    Boolean(mimeType) && ![...ACCEPTED_MIME_TYPES, UNKNOWN_MIME].includes(mimeType ?? '');
  if (declaresOtherType && !ACCEPTED_NAME_PATTERN.test(name)) {
    return 'Ese tipo de archivo no se acepta. Sube un PDF o una foto JPG, PNG o HEIC.';
  }
  if (sizeBytes > MAX_FILE_BYTES) return 'El archivo pesa más de 15 MB. Elige uno más ligero.';
  return sizeBytes === 0 ? 'El archivo está vacío. Descárgalo de nuevo o elige otro.' : null;
}

export function buildFileName(baseName: string, mime: string): string {
  return `${baseName}.${EXTENSIONS_BY_MIME[mime]}`;
}

export function listPages<File extends StoredFile>(files: File[]): FilePage<File>[] {
  return FILE_STATUS_ORDER.flatMap((status) =>
    files.filter((file) => file.status === status),
  ).flatMap((file, fileIndex) =>
    Array.from({ length: file.pageCount }, (_, pageIndex) => ({
      file,
      fileNumber: fileIndex + 1,
      pageNumber: pageIndex + 1,
    })),
  );
}
