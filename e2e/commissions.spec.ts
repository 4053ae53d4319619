import { advanceCredit, createCredit, expect, openApp, test } from './support';
import { createSignedCredit, setBankRate } from './support/commissions';

test('acceptance check 8: a 60/40 split of a $20,000 commission, and a refused 60/30', async ({
  page,
  agency,
}) => {
  await setBankRate(agency.admin, '1');
  const credit = await createCredit(agency.broker);
  await advanceCredit(agency.broker, credit.id, 'firmado', { signedCents: 200_000_000 });
  await openApp(page, agency.admin, `/credits/${credit.id}?section=commission`);

  await page.getByRole('button', { name: 'Editar reparto' }).click();
  await page.getByLabel('Porcentaje del participante 1').fill('60');
  await page.getByRole('button', { name: 'Agregar participante' }).click();
  await page
    .getByLabel('Participante 2', { exact: true })
    .selectOption({ label: 'La agencia u otro' });
  await page.getByLabel('Nombre del participante 2').fill('Agencia');
  await page.getByLabel('Porcentaje del participante 2').fill('30');
  await expect(page.getByText('El reparto debe sumar 100%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Guardar reparto' })).toBeDisabled();

  await page.getByLabel('Porcentaje del participante 2').fill('40');
  await page.getByRole('button', { name: 'Guardar reparto' }).click();

  await expect(page.getByRole('button', { name: 'Guardar reparto' })).toBeHidden();
  for (const amount of ['$20,000', '$12,000', '$8,000']) {
    await expect(page.getByText(amount, { exact: true })).toBeVisible();
  }
});

test('an admin settles a pending rate from Números and collects the commission', async ({
  page,
  agency,
}) => {
  await createSignedCredit(agency.broker);
  await openApp(page, agency.admin, '/reports');

  await page.getByRole('button', { name: 'Revisar y fijar la tasa' }).click();
  await page.getByRole('button', { name: /Ángela Núñez Ríos/ }).click();
  await page.getByRole('button', { name: 'Fijar tasa' }).click();
  await page.getByLabel('Tasa que paga el banco').fill('1.15');
  await page.getByRole('button', { name: 'Guardar tasa' }).click();
  await page.getByRole('button', { name: 'Marcar cobrada' }).click();
  await page.getByRole('button', { name: 'Guardar cobro' }).click();
  await expect(page.getByRole('button', { name: 'Deshacer cobro' })).toBeVisible();
  await page.getByRole('button', { name: 'Regresar' }).click();
  await expect(page.getByText('Todos los créditos tienen tasa')).toBeVisible();
  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(page.getByRole('button', { name: 'Comisión bruta: $23,000' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Por cobrar/ })).toContainText('$0');
});

test('a new credit starts with the default split that the admin saved', async ({
  page,
  agency,
}) => {
  await openApp(page, agency.admin, '/settings/default-split');

  await page.getByRole('button', { name: 'Editar reparto' }).click();
  await page.getByLabel('Porcentaje del participante 1').fill('70');
  await page.getByRole('button', { name: 'Agregar participante' }).click();
  await page.getByLabel('Participante 2', { exact: true }).selectOption({ label: 'Laura Méndez' });
  await page.getByRole('button', { name: 'Guardar reparto' }).click();
  await expect(page.getByText('Reparto guardado')).toBeVisible();

  const credit = await createCredit(agency.broker);
  expect(credit.commission.shares).toMatchObject([
    { participantName: 'Mariana Solís', pct: '70.00' },
    { participantName: 'Laura Méndez', pct: '30.00' },
  ]);
});
