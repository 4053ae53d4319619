import { answerImportQuestions, pickSpreadsheet, PORTFOLIO_LINES } from '../../e2e/support/imports';
import { captureScreen, expect, holdRequests, openApp, test } from './support';

test('from the file to the result', async ({ page, agency }) => {
  await openApp(page, agency.admin, '/import');
  await expect(page.getByText('Trae tu Excel tal como está')).toBeVisible();
  await captureScreen(page, 'import-start');

  const releaseRequests = await holdRequests(page, /^\/imports/);
  await pickSpreadsheet(page, PORTFOLIO_LINES);
  await captureScreen(page, 'import-reading');
  await releaseRequests();
  await expect(page.getByLabel(/^¿Quién atiende/)).toBeVisible();
  await captureScreen(page, 'import-review', { height: 1350 });

  await page.getByRole('button', { name: '2 filas con errores' }).click();
  await expect(page.getByText('Fila 9')).toBeVisible();
  await captureScreen(page, 'import-invalid-rows');
  await page.getByRole('button', { name: 'Regresar' }).click();
  await page.getByRole('button', { name: '4 filas listas' }).click();
  await expect(page.getByText('Fila 4')).toBeVisible();
  await captureScreen(page, 'import-accepted-rows');
  await page.getByRole('button', { name: 'Regresar' }).click();

  await answerImportQuestions(page);
  await page.getByRole('button', { name: 'Importar 4 filas' }).click();
  await expect(page.getByText('Importación lista')).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('a file that needs corrections', async ({ page, agency }) => {
  await openApp(page, agency.admin, '/import');
  await pickSpreadsheet(page, ['Ana Ruiz,5555500142', 'Luis Paz,5555500143']);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await pickSpreadsheet(page, ['Nombre,Contacto', 'Ana Ruiz,555']);
  await expect(page.getByText('Falta elegir la columna de Celular')).toBeVisible();
  await captureScreen(page, 'import-unmatched');

  await page.getByRole('button', { name: 'Elegir columnas' }).click();
  await page.getByLabel('Celular', { exact: true }).selectOption({ label: 'Contacto' });
  await captureScreen(page, 'import-columns');

  await page.getByRole('button', { name: 'Usar estas columnas' }).click();
  await expect(page.getByText('1 fila con error')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});

test('a workbook with several sheets', async ({ page, agency }) => {
  await page.route('**/imports/preview', async (route) => {
    const response = await route.fetch();
    const sheets = { sheetName: 'Enero', sheetNames: ['Enero', 'Febrero', 'Marzo'] };
    await route.fulfill({ response, json: { ...(await response.json()), ...sheets } });
  });
  await openApp(page, agency.admin, '/import');
  await pickSpreadsheet(page, ['Nombre,Celular', 'Ana Ruiz,5555500142']);
  await expect(page.getByText('Hoja del libro')).toBeVisible();
  await captureScreen(page, 'import-sheets');

  await page.getByRole('button', { name: 'Importar 1 fila' }).click();
  await expect(page.getByText('Importación lista')).toBeVisible();
  await captureScreen(page, 'import-sheets-result');
});
