import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import { buildRequirement, buildUploadedRequirement } from '@/__tests__/support/fixtures/documents';
import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import {
  createErrorResponse,
  holdResponse,
  type RouteHandler,
} from '@/__tests__/support/inMemoryServer';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderWithCredit } from '@/__tests__/support/renderWithCredit';
import { DocumentsSection } from '@/components/documents/DocumentsSection';
import { PdfPasswordSheet } from '@/components/documents/upload/PdfPasswordSheet';
import type { LocalFile } from '@/lib/device/types';
import { SIGNED_OUT_STATE, useSession } from '@/lib/session/useSession';

const UPLOAD_ROUTE = 'POST /credits/:creditId/documents/:requirementId/file';
const TWO_FILES = [buildLocalFile({ name: 'enero.pdf' }), buildLocalFile({ name: 'febrero.pdf' })];

function renderChecklist({
  files = [buildLocalFile()] as LocalFile[],
  handleUpload = (() => buildUploadedRequirement()) as RouteHandler,
  isOffline = false,
  withPasswordSheet = false,
} = {}) {
  const requirement = buildRequirement();
  const credit = buildCredit({ documents: [requirement] });
  const element = (
    <>
      <DocumentsSection credit={credit} />
      {withPasswordSheet && <PdfPasswordSheet />}
    </>
  );
  return renderWithCredit(element, credit, {
    isOffline,
    params: { requirementId: requirement.id },
    routes: { [UPLOAD_ROUTE]: handleUpload },
    prepareDevice: ({ filePicker }) =>
      filePicker.pickFiles.mockResolvedValue({ status: 'picked', files }),
  });
}

async function chooseSource(name = /Elegir archivos/) {
  await pressButton(/^INE/);
  await pressButton(name);
}

it('uploads several files in the order in which they were picked', async () => {
  const { server } = renderChecklist({ files: TWO_FILES });

  await chooseSource();

  await waitFor(() =>
    expect(server.getRequests(UPLOAD_ROUTE).map(({ body }) => body)).toEqual(
      TWO_FILES.map((file) => ({ file })),
    ),
  );
});

it('offers to take another photo after each one', async () => {
  const { device, server } = renderChecklist();
  device.filePicker.takePhoto.mockResolvedValue({ status: 'picked', files: [buildLocalFile()] });

  await chooseSource(/Tomar foto/);
  await pressButton('Tomar otra');

  await waitFor(() => expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(2));
});

it('shows the progress of the running upload', async () => {
  const { device } = renderChecklist({ files: TWO_FILES, handleUpload: holdResponse });
  await chooseSource();
  await screen.findByText('Subiendo 1 de 2 · 0%');

  act(() => device.fileTransfer.upload.mock.lastCall![0].onProgress(0.64));

  expect(screen.getByText('Subiendo 1 de 2 · 64%')).toBeOnTheScreen();
});

it('cancels the running upload and those that wait', async () => {
  const { device } = renderChecklist({ files: TWO_FILES, handleUpload: holdResponse });
  await chooseSource();
  await screen.findByText(/Subiendo/);

  await pressButton('Cancelar subida');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(device.fileTransfer.upload.mock.calls.map(([{ signal }]) => signal.aborted)).toEqual([
    true,
  ]);
  expect(screen.queryByText(/Subiendo|Sin subir/)).toBeNull();
});

it('cancels uploads at sign-out', async () => {
  const { device } = renderChecklist({ handleUpload: holdResponse });
  await chooseSource();
  await screen.findByText(/Subiendo/);

  await act(async () => useSession.setState(SIGNED_OUT_STATE));

  expect(device.fileTransfer.upload.mock.lastCall![0].signal.aborted).toBe(true);
});

it('refuses an oversized file before the upload, and sends the rest', async () => {
  const validFile = buildLocalFile();
  const largeFile = buildLocalFile({ name: 'planos.pdf', sizeBytes: 20 * 1024 * 1024 });
  const { server } = renderChecklist({ files: [largeFile, validFile] });

  await chooseSource();

  expect(await screen.findByText(/pesa más de 15 MB/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.getRequests(UPLOAD_ROUTE)).toMatchObject([{ body: { file: validFile } }]),
  );
});

it('retries a failed upload under the same idempotency key', async () => {
  const handleUpload = jest
    .fn(() => buildUploadedRequirement() as unknown)
    .mockReturnValueOnce(createErrorResponse(503, { message: 'Intenta más tarde.' }));
  const { server } = renderChecklist({ handleUpload });
  await chooseSource();

  await pressButton('Reintentar');

  await waitFor(() => expect(handleUpload).toHaveBeenCalledTimes(2));
  const keys = server
    .getRequests(UPLOAD_ROUTE)
    .map(({ headers }) => headers.get('Idempotency-Key'));
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('shows why the server refused a file, with no retry', async () => {
  renderChecklist({
    handleUpload: () => createErrorResponse(415, { message: 'Es un archivo de Word.' }),
  });

  await chooseSource();

  expect(await screen.findByText('Es un archivo de Word.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reintentar' })).toBeNull();
});

it('tries a password on every protected file of the item', async () => {
  const { server } = renderChecklist({
    files: TWO_FILES,
    withPasswordSheet: true,
    handleUpload: () =>
      createErrorResponse(422, { code: 'pdf_password_required', message: 'Tiene contraseña.' }),
  });
  await chooseSource();
  await screen.findByText('Sin subir: 2 archivos');

  await fillField('Contraseña del PDF', 'NURA900101');
  await pressButton('Abrir y subir');

  await waitFor(() =>
    expect(server.getRequests(UPLOAD_ROUTE).slice(2)).toMatchObject(
      TWO_FILES.map((file) => ({ body: { file, password: 'NURA900101' } })),
    ),
  );
});

it('opens no picker while offline', async () => {
  const { device } = renderChecklist({ isOffline: true });

  await chooseSource();

  expect(await screen.findByText('Necesitas conexión para hacer esto.')).toBeOnTheScreen();
  expect(device.filePicker.pickFiles).not.toHaveBeenCalled();
});

describe('when the camera is denied', () => {
  async function denyCamera() {
    const { device } = renderChecklist();
    device.filePicker.takePhoto.mockResolvedValue({ status: 'denied' });
    await chooseSource(/Tomar foto/);
    await screen.findByText('Sin permiso para usar la cámara');
    return device;
  }

  it('offers the file picker', async () => {
    const device = await denyCamera();

    await pressButton(/Elegir archivos/);

    await waitFor(() => expect(device.fileTransfer.upload).toHaveBeenCalled());
  });

  it("offers the phone's settings", async () => {
    const device = await denyCamera();

    await pressButton('Abrir ajustes del teléfono');

    await waitFor(() => expect(device.linking.openSettings).toHaveBeenCalled());
  });
});
