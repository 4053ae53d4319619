import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMember } from '@/__tests__/support/fixtures/agency';
import {
  buildImportPreview,
  buildImportSummary,
  buildPreviewWithoutPhoneColumn,
  buildRowReports,
} from '@/__tests__/support/fixtures/imports';
import { buildLocalFile } from '@/__tests__/support/fixtures/localFiles';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse, type Routes } from '@/__tests__/support/inMemoryServer';
import { pressButton, selectOption } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ImportScreen } from '@/components/imports/ImportScreen';

const PREVIEW_ROUTE = 'POST /imports/preview';
const IMPORT_ROUTE = 'POST /imports';

function renderImport(routes: Routes = {}, file = buildLocalFile({ name: 'Cartera.xlsx' })) {
  return renderScreen(<ImportScreen />, {
    user: ADMIN,
    routes: {
      'GET /users': () => ({ items: [buildMember(ADMIN), buildMember()], nextCursor: null }),
      [PREVIEW_ROUTE]: () => buildImportPreview(),
      [IMPORT_ROUTE]: () => buildImportSummary(),
      ...routes,
    },
    prepareDevice: (device) =>
      device.filePicker.pickFiles.mockResolvedValue({ status: 'picked', files: [file] }),
  });
}

async function renderReview(preview = buildImportPreview(), routes: Routes = {}) {
  const result = renderImport({ [PREVIEW_ROUTE]: () => preview, ...routes });
  await pressButton('Elegir archivo');
  await screen.findByText('Revisa la importación');
  return result;
}

it('imports nothing until the admin confirms', async () => {
  const { server } = await renderReview();
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);

  await pressButton('Importar 1 fila');

  expect(await screen.findByText('Importación lista')).toBeOnTheScreen();
});

it('refuses a file over 10 MB before sending it', async () => {
  const { server } = renderImport({}, buildLocalFile({ sizeBytes: 10 * 1024 * 1024 + 1 }));

  await pressButton('Elegir archivo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/más de 10 MB/);
  expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

it('shows why the server refused the file', async () => {
  renderImport({ [PREVIEW_ROUTE]: () => createErrorResponse(415, { message: 'Es un .xls.' }) });

  await pressButton('Elegir archivo');

  expect(await screen.findByRole('alert')).toHaveTextContent('Es un .xls.');
});

it.each([{ unknownBrokers: [{ name: 'Pepe', rowCount: 2 }] }, { undecidedCollectionCount: 3 }])(
  'waits for the answer to %j',
  async (question) => {
    await renderReview(buildImportPreview(question));

    expect(screen.getByRole('button', { name: 'Importar 1 fila' })).toBeDisabled();
  },
);

it('sends the answers with the import', async () => {
  const { server } = await renderReview(
    buildImportPreview({
      unknownBrokers: [{ name: 'Pepe', rowCount: 2 }],
      undecidedCollectionCount: 3,
    }),
  );
  await selectOption('¿Quién atiende las 2 filas de «Pepe»?', BROKER.id);
  fireEvent.press(screen.getByRole('radio', { name: 'No, está por cobrar' }));

  await pressButton('Importar 1 fila');

  await screen.findByText('Importación lista');
  expect(server.getRequests(IMPORT_ROUTE)[0]?.body).toMatchObject({
    brokerAssignments: JSON.stringify({ '': ADMIN.id, Pepe: BROKER.id }),
    areSigningsCollected: 'false',
  });
});

it('imports the sheet that the admin chose', async () => {
  const { server } = await renderReview(
    buildImportPreview({ sheetName: '2025', sheetNames: ['2025', '2026'] }),
  );
  await selectOption('Hoja del libro', '2026');
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Importar 1 fila' })).toBeEnabled(),
  );

  await pressButton('Importar 1 fila');

  await screen.findByText('Importación lista');
  expect(server.getRequests(IMPORT_ROUTE)[0]?.body).toMatchObject({ sheetName: '2026' });
});

it('returns from the result to import another sheet', async () => {
  await renderReview(buildImportPreview({ sheetName: '2025', sheetNames: ['2025', '2026'] }));
  await pressButton('Importar 1 fila');

  await pressButton('Importar otra hoja del libro');

  expect(await screen.findByText('Hoja del libro')).toBeOnTheScreen();
});

it('says that a retried import had already been saved', async () => {
  const summary = buildImportSummary({ clientCount: 0, acceptedRows: buildRowReports() });
  await renderReview(buildImportPreview(), { [IMPORT_ROUTE]: () => summary });

  await pressButton('Importar 1 fila');

  expect(await screen.findByText(/ya estaban guardadas/)).toBeOnTheScreen();
});

it.each([
  ['stage', /entran como Prospecto/],
  ['signedCents', /usamos el solicitado/],
  ['commissionRatePct', /usamos la de cada banco/],
] as const)('states the default for the unmatched field %s', async (field, expectedText) => {
  const fieldMatches = [{ field, label: field, isRequired: false, columnIndex: null }];
  const summary = buildImportSummary({ creditCount: 2, signedCount: 1 });

  await renderReview(buildImportPreview({ fieldMatches, summary }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('names the banks whose signings will have a pending rate', async () => {
  const summary = buildImportSummary({
    pendingRateCount: 2,
    pendingRateBankNames: ['BBVA', 'HSBC'],
  });

  await renderReview(buildImportPreview({ summary }));

  expect(screen.getByText(/para BBVA y HSBC/)).toBeOnTheScreen();
});

it('leads to the columns when a required one is unmatched', async () => {
  await renderReview(buildPreviewWithoutPhoneColumn());

  await pressButton('Elegir columnas');

  expect(screen).toHavePathname('/sheets/import-columns');
});

it('offers another file when no row is new', async () => {
  const summary = buildImportSummary({
    acceptedRows: buildRowReports(),
    duplicateRows: buildRowReports({}),
  });

  await renderReview(buildImportPreview({ summary }));

  expect(screen.getByRole('button', { name: 'Elegir otro archivo' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Importar/ })).toBeNull();
});

it('keeps the review after a failed import, for a retry', async () => {
  await renderReview(buildImportPreview(), {
    [IMPORT_ROUTE]: () => createErrorResponse(503, { message: 'No disponible.' }),
  });

  await pressButton('Importar 1 fila');

  expect(await screen.findByRole('alert')).toHaveTextContent('No disponible.');
  expect(screen.getByRole('button', { name: 'Importar 1 fila' })).toBeEnabled();
});

it('shares the skipped rows as a CSV file', async () => {
  const summary = buildImportSummary({ invalidRows: buildRowReports({}), skippedRowsCsv: 'Fila' });
  const { device } = await renderReview(buildImportPreview({ summary }));

  await pressButton('Compartir filas omitidas');

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Filas omitidas.csv', sizeBytes: 4 }),
  );
});

it('shares the template', async () => {
  const { device } = renderImport({ 'GET /imports/template.xlsx': () => new Response('xlsx') });

  await pressButton('Descargar plantilla');

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Plantilla de clientes.xlsx' }),
    ),
  );
});

it('sends a broker away', () => {
  renderScreen(<ImportScreen />, { user: BROKER });

  expect(screen).toHavePathname('/');
});
