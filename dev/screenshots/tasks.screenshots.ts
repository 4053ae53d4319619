import { createTask } from '../../e2e/support/tasks';
import { captureScreen, createCredit, expect, openApp, test } from './support';

test('the tasks of a credit', async ({ page, agency: { broker } }) => {
  const credit = await createCredit(broker);
  await openApp(page, broker, `/credits/${credit.id}?section=tasks`);
  await expect(page.getByText('Sin tareas')).toBeVisible();
  await captureScreen(page, 'tasks-empty');

  await createTask(broker, credit.id, { title: 'Pedir fecha de avalúo', dayOffset: -1 });
  await createTask(broker, credit.id, { title: 'Llamar a la notaría 48', dayOffset: 3 });
  await createTask(broker, credit.id, { title: 'Enviar expediente a Banorte' });
  await page.reload();
  await page.getByRole('checkbox', { name: 'Enviar expediente a Banorte' }).click();
  await expect(page.getByText('Hechas')).toBeVisible();
  await captureScreen(page, 'tasks');

  await page.getByRole('button', { name: 'Pedir fecha de avalúo' }).click();
  await expect(page.getByText('Posponer un día')).toBeVisible();
  await captureScreen(page, 'task-actions');

  await page.getByRole('button', { name: 'Eliminar' }).click();
  await expect(page.getByText('¿Eliminar la tarea?')).toBeVisible();
  await captureScreen(page, 'task-delete');
});

test('the task form', async ({ page, sampleBroker }) => {
  await openApp(page, sampleBroker, '/sheets/task-form');
  const firstCredit = page.getByRole('button', { name: /Adquisición/ }).first();
  await expect(firstCredit).toBeVisible();
  await captureScreen(page, 'task-credit-picker');

  await firstCredit.click();
  await expect(page.getByRole('combobox', { name: 'Responsable' })).toBeAttached();
  await captureScreen(page, 'task-form');

  await page.getByRole('button', { name: /^Hora:/ }).click();
  await page.getByRole('button', { name: 'Guardar tarea' }).click();
  await expect(page.getByText('Escribe qué hay que hacer.')).toBeVisible();
  await captureScreen(page, 'task-form-invalid');
});

test('the task form with no credits', async ({ page, agency: { broker } }) => {
  await openApp(page, broker, '/sheets/task-form');
  await expect(page.getByText('Aún no tienes créditos')).toBeVisible();
  await captureScreen(page, 'task-credit-picker-empty');
});
