import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCredit, buildSignedCredit } from '@/__tests__/support/fixtures/credits';
import {
  buildApprovedRequirement,
  buildDocumentFile,
  buildRejectedRequirement,
  buildRequirement,
  buildUploadedRequirement,
} from '@/__tests__/support/fixtures/documents';
import { createErrorResponse, type Routes } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderWithCredit } from '@/__tests__/support/renderWithCredit';
import { ViewerScreen } from '@/components/documents/viewer/ViewerScreen';
import type { DocumentRequirementResponse } from '@/lib/api/generated';

const ITEM_PATH = '/credits/:creditId/documents/:requirementId';
const REVIEW_ROUTE = `POST ${ITEM_PATH}/review`;

/** Opens the first of `documents`. */
function renderViewer(
  documents: DocumentRequirementResponse[],
  routes: Routes = {},
  build = buildCredit,
) {
  const credit = build({ documents });
  const { id } = documents[0]!;
  const result = renderWithCredit(<ViewerScreen />, credit, {
    params: { requirementId: id },
    routes: { [REVIEW_ROUTE]: () => buildApprovedRequirement({ id }), ...routes },
  });
  return { ...result, credit };
}

async function findFirstPage() {
  fireEvent(await screen.findByTestId('page-pager'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });
  return screen.getByLabelText('INE, archivo 1, página 1');
}

async function approveLoadedPage() {
  fireEvent(await findFirstPage(), 'loadEnd');
  await pressButton('Aprobar');
}

async function chooseMenuAction(name: RegExp) {
  await pressButton('Opciones del documento');
  await pressButton(name);
}

it('pages through every page of every file', async () => {
  const files = [buildDocumentFile({ pageCount: 2 }), buildDocumentFile()];
  renderViewer([buildUploadedRequirement({ files })]);

  await pressButton('Página siguiente');
  expect(screen.getByText('Archivo 1 de 2 · página 2 de 2')).toBeOnTheScreen();
  await pressButton('Página siguiente');

  expect(screen.getByText('Archivo 2 de 2')).toBeOnTheScreen();
});

it('keeps pages out of the disk cache', async () => {
  renderViewer([buildUploadedRequirement()]);

  expect(await findFirstPage()).toHaveProp('cachePolicy', 'memory');
});

it('takes no approval before a page has loaded', async () => {
  renderViewer([buildUploadedRequirement()]);

  expect(await screen.findByRole('button', { name: 'Aprobar' })).toBeDisabled();
});

it('rotates the file on screen by 90 degrees more', async () => {
  const rotationRoute = 'PUT /credits/:creditId/files/:fileId/rotation';
  const files = [buildDocumentFile(), buildDocumentFile({ rotationDegrees: 270 })];
  const requirement = buildUploadedRequirement({ files });
  const { server } = renderViewer([requirement], { [rotationRoute]: () => requirement });

  await pressButton('Página siguiente');
  await chooseMenuAction(/Girar a la derecha/);

  await waitFor(() =>
    expect(server.getRequests(rotationRoute)).toMatchObject([
      { params: { fileId: files[1]!.id }, body: { rotationDegrees: 0 } },
    ]),
  );
});

it('names the files that were on screen when approving', async () => {
  const requirement = buildUploadedRequirement();
  const { server } = renderViewer([requirement]);

  await approveLoadedPage();

  await waitFor(() =>
    expect(server.getRequests(REVIEW_ROUTE)).toMatchObject([
      {
        body: {
          status: 'approved',
          fileIds: [requirement.files[0]!.id],
          overridesRejection: false,
        },
      },
    ]),
  );
});

it('goes on to the next item to review after an approval', async () => {
  const nextRequirement = buildUploadedRequirement({ label: 'Predial' });
  const { credit } = renderViewer([
    buildUploadedRequirement(),
    buildRequirement(),
    nextRequirement,
  ]);

  await approveLoadedPage();

  await waitFor(() =>
    expect(screen).toHavePathname(`/credits/${credit.id}/documents/${nextRequirement.id}`),
  );
});

it('closes after the last approval', async () => {
  renderViewer([buildUploadedRequirement()]);

  await approveLoadedPage();

  await waitFor(() => expect(screen).toHavePathname('/'));
});

it('offers no decision until a file that arrived meanwhile has been shown', async () => {
  const requirement = buildUploadedRequirement();
  renderViewer([requirement], {
    [REVIEW_ROUTE]: () => {
      requirement.files.push(buildDocumentFile());
      return createErrorResponse(409, { message: 'Los archivos cambiaron.' });
    },
  });

  await approveLoadedPage();
  await screen.findByText(/Llegó otro archivo/);
  expect(screen.queryByRole('button', { name: /Aprobar/ })).toBeNull();
  await pressButton('Ver archivo nuevo');

  expect(screen.getByRole('button', { name: 'Aprobar los 2' })).toBeOnTheScreen();
});

it('overrides a rejection only from a rejected item', async () => {
  const { server } = renderViewer([buildRejectedRequirement()]);

  await pressButton('Aprobar así');

  await waitFor(() =>
    expect(server.getRequests(REVIEW_ROUTE)).toMatchObject([
      { body: { overridesRejection: true } },
    ]),
  );
});

it('asks for an expired document again, after a confirmation', async () => {
  const reopenRoute = `POST ${ITEM_PATH}/reopen`;
  const { server } = renderViewer([buildApprovedRequirement({ expiresOn: '2027-01-20' })], {
    [reopenRoute]: () => buildRequirement(),
  });
  await screen.findByText(/Venció ayer/);

  await pressButton('Pedir de nuevo');
  const [confirmButton] = screen.getAllByRole('button', { name: 'Pedir de nuevo' });
  fireEvent.press(confirmButton!);

  await screen.findByText('Se pidió de nuevo');
  expect(server.getRequests(reopenRoute)).toHaveLength(1);
});

it('removes the file on screen, after a confirmation', async () => {
  const removeRoute = 'DELETE /credits/:creditId/files/:fileId';
  const files = [buildDocumentFile(), buildDocumentFile()];
  const { server } = renderViewer([buildUploadedRequirement({ files })], {
    [removeRoute]: () => undefined,
  });

  await pressButton('Página siguiente');
  await chooseMenuAction(/Eliminar este archivo/);
  await pressButton('Eliminar');

  await screen.findByText('Archivo eliminado');
  expect(server.getRequests(removeRoute)).toMatchObject([{ params: { fileId: files[1]!.id } }]);
});

it("moves a file to the co-borrower's item of the same name", async () => {
  const moveRoute = 'POST /credits/:creditId/files/:fileId/move';
  const target = buildRequirement({ group: 'co_borrower' });
  const { server } = renderViewer([buildUploadedRequirement(), target], {
    [moveRoute]: () => undefined,
  });

  await chooseMenuAction(/Mover este archivo/);
  await pressButton(/INE \(coacreditado\)/);

  await screen.findByText('Archivo movido a INE (coacreditado)');
  expect(server.getRequests(moveRoute)).toMatchObject([{ body: { requirementId: target.id } }]);
});

it("only shows and shares a signed credit's files", async () => {
  renderViewer([buildUploadedRequirement()], {}, buildSignedCredit);

  await screen.findByRole('button', { name: 'Compartir archivo' });

  expect(screen.queryByRole('button', { name: /Aprobar|Rechazar|Opciones/ })).toBeNull();
});

it('says so when the item was removed', async () => {
  renderWithCredit(<ViewerScreen />, buildCredit(), { params: { requirementId: 'removed' } });

  expect(await screen.findByText('Este documento ya no está en la lista')).toBeOnTheScreen();
});
