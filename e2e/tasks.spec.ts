import type { Page } from '@playwright/test';

import { addCalendarDays, getToday } from '../lib/domain/dates';
import { createCredit, expect, openApp, test } from './support';
import { createTask } from './support/tasks';

const TITLE = 'Pedir fecha de avalúo';
const DANGER_COLOR = 'rgb(185, 28, 28)';

async function saveTask(page: Page) {
  const saveButton = page.getByRole('button', { name: 'Guardar tarea' });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

test('acceptance check 5: Hoy lists a task due yesterday as overdue, in red', async ({
  page,
  agency: { broker },
}) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}?section=tasks`);

  await page.getByRole('button', { name: 'Agregar tarea' }).click();
  await page.getByLabel('¿Qué hay que hacer?').fill(TITLE);
  await page.getByRole('button', { name: /^Fecha:/ }).click();
  await page.getByLabel('Fecha', { exact: true }).fill(addCalendarDays(getToday(), -1));
  await saveTask(page);
  await page.getByRole('button', { name: 'Regresar' }).click();

  await expect(page.getByRole('heading', { name: 'Vencidas' })).toBeVisible();
  const taskRow = page.getByRole('button', { name: TITLE });
  await expect(taskRow.getByText('Venció ayer', { exact: true })).toHaveCSS('color', DANGER_COLOR);
});

test('a task added from the centre button appears on Hoy', async ({ page, agency: { broker } }) => {
  await createCredit(broker);
  await openApp(page, broker);

  await page.getByRole('button', { name: 'Acciones rápidas' }).click();
  await page.getByRole('button', { name: 'Nueva tarea' }).click();
  await page.getByRole('searchbox').fill('nunez');
  await page.getByRole('button', { name: 'Ángela Núñez Ríos' }).click();
  await page.getByLabel('¿Qué hay que hacer?').fill(TITLE);
  await saveTask(page);

  await expect(page.getByRole('heading', { name: 'Para hoy' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: TITLE })).toBeVisible();
});

test('checking a task off can be undone', async ({ page, agency: { broker } }) => {
  await createTask(broker, (await createCredit(broker)).id);
  await openApp(page, broker);

  await page.getByRole('checkbox', { name: TITLE }).click();
  await expect(page.getByText('Nada pendiente hoy')).toBeVisible();
  await page.getByRole('button', { name: 'Deshacer' }).click();

  await expect(page.getByRole('checkbox', { name: TITLE })).not.toBeChecked();
});

test("a task can be reassigned to an admin, and moves to the admin's Hoy", async ({
  page,
  agency: { admin, broker },
}) => {
  const credit = await createCredit(broker);
  await createTask(broker, credit.id);
  await openApp(page, broker, `/credits/${credit.id}?section=tasks`);

  await page.getByRole('button', { name: TITLE }).click();
  await page.getByRole('button', { name: /^Editar Texto/ }).click();
  const assigneeSelect = page.getByRole('combobox', { name: 'Responsable' });
  await expect(assigneeSelect.getByRole('option')).toHaveText([admin.name, broker.name]);
  await assigneeSelect.selectOption({ label: admin.name });
  await saveTask(page);

  await openApp(page, admin);
  await expect(page.getByRole('checkbox', { name: TITLE })).toBeVisible();
});

test('a long section opens a list that pages to its last row', async ({
  page,
  agency: { broker },
}) => {
  const taskCount = 55;
  const credit = await createCredit(broker);
  for (let index = 1; index <= taskCount; index++) {
    await createTask(broker, credit.id, { title: `Tarea ${index}`, dayOffset: -1 });
  }
  await openApp(page, broker);

  await page.getByRole('button', { name: 'Ver todo: Vencidas' }).click();
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('checkbox', { name: `Tarea ${taskCount}` })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});
