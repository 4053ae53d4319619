import { getToday } from '../lib/domain/dates';
import { createClient, createCredit, expect, openApp, test, waitForSharedFile } from './support';
import { createSignedCredit, setBankRate } from './support/commissions';

test('the CSV export reaches the share sheet with the figures on screen', async ({
  page,
  agency,
}) => {
  await setBankRate(agency.admin, '1');
  const client = await createClient(agency.broker, { fullName: 'Íñigo Peña' });
  await createSignedCredit(agency.broker, { clientId: client.id });
  await openApp(page, agency.broker, '/reports');
  await expect(page.getByRole('button', { name: 'Tu parte: $12,000' })).toBeVisible();

  await page.getByRole('button', { name: 'Exportar CSV' }).click();

  const file = await waitForSharedFile(page);
  const [header, row] = file.content.toString().split('\r\n');
  expect(file.name).toMatch(/^zaguan-firmados-\d{4}-\d\d-01-a-\d{4}-\d\d-\d\d\.csv$/);
  expect(header).toMatch(/^\ufeff"Fecha de firma","Cliente",/);
  expect(row).toBe(
    `"${getToday()}","Íñigo Peña","Mariana Solís","Banorte","Adquisición",2000000.00,1.000,` +
      '20000.00,20000.00,"Mariana Solís 60%, Agencia 40%",12000.00,"Por cobrar",""',
  );
});

test('a figure opens the credits that add up to it', async ({ page, agency }) => {
  await setBankRate(agency.admin, '1');
  const { clientId } = await createSignedCredit(agency.broker);
  await createSignedCredit(agency.broker, { clientId, signedCents: 100_000_000 });
  await openApp(page, agency.broker, '/reports');

  await page.getByRole('button', { name: 'Tu parte: $18,000' }).click();

  await expect(page.getByRole('button', { name: /Ángela Núñez Ríos/ })).toContainText([
    '$6,000',
    '$12,000',
  ]);
});

test('a portfolio row opens the clients of that stage and bank', async ({ page, agency }) => {
  await createCredit(agency.broker);
  await createClient(agency.broker, { fullName: 'Luis Ortega Salas', phone: '5555500143' });
  await openApp(page, agency.broker, '/reports');

  await page.getByRole('button', { name: 'Prospecto: 1 crédito, $2,600,000' }).click();
  await page.getByRole('button', { name: 'Banorte: 1 crédito, $2,600,000' }).click();

  await expect(page.getByText('Ángela Núñez Ríos')).toBeVisible();
  await expect(page.getByText('Luis Ortega Salas')).toBeHidden();
});
