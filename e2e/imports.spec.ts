import { expect, openApp, test, waitForSharedFile } from './support';
import { answerImportQuestions, pickSpreadsheet, PORTFOLIO_LINES } from './support/imports';

test('an admin imports a spreadsheet from the empty client list', async ({ page, agency }) => {
  await openApp(page, agency.admin, '/clients');
  await page.getByRole('button', { name: /^Importar/ }).click();
  await pickSpreadsheet(page, PORTFOLIO_LINES);
  await answerImportQuestions(page);

  await page.getByRole('button', { name: 'Importar 4 filas' }).click();
  await expect(page.getByText('Omitimos 1 fila repetida y 2 filas con errores')).toBeVisible();

  await page.getByRole('button', { name: 'Compartir filas omitidas' }).click();
  const { content } = await waitForSharedFile(page);
  expect(content.toString()).toMatch(/^\ufeff"Fila","Motivo","NOMBRE.*\r\n9,.*Paulina Ibáñez Cano/);

  await page.getByRole('button', { name: 'Ver clientes' }).click();
  await expect(page.getByRole('button', { name: /Íñigo Peña Lara.*\$2,600,000/ })).toBeVisible();
});
