import { buildDocumentFile } from '@/__tests__/support/fixtures/documents';
import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import { findFileProblem, listPages } from '@/lib/domain/documentFiles';

const MEGABYTE = 1024 * 1024;

it.each([
  { sizeBytes: 15 * MEGABYTE },
  { name: 'IMG_0001', mimeType: null },
  { name: 'descarga', mimeType: 'application/octet-stream' },
  { name: 'INE.JPG', mimeType: 'image/jpg' },
  { name: 'ine', mimeType: 'image/heif' },
])('lets the server judge %o', (fields) => {
  expect(findFileProblem(buildLocalFile(fields))).toBeNull();
});

it.each([
  [{ sizeBytes: 15 * MEGABYTE + 1 }, '15 MB'],
  [{ sizeBytes: 0 }, 'vacío'],
  [{ name: 'ine.docx', mimeType: 'application/msword' }, 'JPG, PNG o HEIC'],
])('refuses %o before the upload', (fields, expectedText) => {
  expect(findFileProblem(buildLocalFile(fields))).toContain(expectedText);
});

it('lists the pages of pending files before those of rejected ones', () => {
  const rejectedFile = buildDocumentFile({ status: 'rejected' });
  const pendingFile = buildDocumentFile({ pageCount: 2 });

  expect(listPages([rejectedFile, pendingFile])).toEqual([
    { file: pendingFile, fileNumber: 1, pageNumber: 1 },
    { file: pendingFile, fileNumber: 1, pageNumber: 2 },
    { file: rejectedFile, fileNumber: 2, pageNumber: 1 },
  ]);
});
