import { screen, waitFor } from 'expo-router/testing-library';
import type { ReactElement } from 'react';

import { buildTemplateItem } from '@/__tests__/support/fixtures/agency';
import { ADMIN } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { TemplateItemSheet } from '@/components/settings/templates/TemplateItemSheet';
import { TemplateScreen } from '@/components/settings/templates/TemplateScreen';
import { getItemKey } from '@/lib/domain/templateItems';

const ine = buildTemplateItem({ label: 'INE' });
const curp = buildTemplateItem({ label: 'CURP' });

/** Returns the template that the server holds. */
function renderWithTemplate(screenElement: ReactElement) {
  const template = { product: 'adquisicion', items: [ine, curp] };
  renderScreen(screenElement, {
    user: ADMIN,
    params: { product: template.product, itemKey: getItemKey(ine) },
    routes: {
      'GET /document-templates': () => ({ items: [template] }),
      'PUT /document-templates/adquisicion': ({ body }) => Object.assign(template, body),
    },
  });
  return template;
}

it('saves a new order', async () => {
  const template = renderWithTemplate(<TemplateScreen />);
  await pressButton('Ordenar');
  await pressButton('Subir CURP');
  await pressButton('Guardar orden');
  await screen.findByText('Orden guardado');
  expect(template.items).toEqual([curp, ine]);
});

it('saves the hint and the validity of an item', async () => {
  const template = renderWithTemplate(<TemplateItemSheet />);
  await fillField('Indicación (opcional)', 'Por ambos lados');
  await fillField('Vigencia (opcional)', '90');
  await pressButton('Guardar documento');
  await screen.findByText('Lista guardada');
  expect(template.items).toEqual([{ ...ine, hint: 'Por ambos lados', validityDays: 90 }, curp]);
});

it('keeps an item that another admin added meanwhile', async () => {
  const template = renderWithTemplate(<TemplateItemSheet />);
  const addedItem = buildTemplateItem({ label: 'Acta de matrimonio' });
  await fillField('Nombre del documento', 'Pasaporte');
  template.items.push(addedItem);
  await pressButton('Guardar documento');
  await screen.findByText('Lista guardada');
  expect(template.items).toContainEqual(addedItem);
});

it('removes an item after a confirmation', async () => {
  const template = renderWithTemplate(<TemplateItemSheet />);
  await pressButton('Quitar de la lista');
  await pressButton('Quitar');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(template.items).toEqual([curp]);
});
