import type { Page } from '@playwright/test';

/** As Excel saves it on Windows: semicolons, Windows-1252, a title and an empty row. */
export const PORTFOLIO_LINES = [
  'Cartera de clientes',
  '',
  'NOMBRE;Teléfono;Asesor;Banco;Tipo de crédito;Monto;Valor del inmueble;Plazo;Estatus;Fecha de firma;% Comisión;Notas',
  'Íñigo Peña Lara;55 5550 0143;Mariana Solís;Banorte;Adquisición;$2,600,000.00;$3,000,000.00;20 años;Integración;;;Llamar el lunes',
  'Raúl Cárdenas Mora;5555500144;Pepe;HSBC;Liquidez;$2,000,000.00;;;Firmado;03/04/2025;1%;',
  'Sofía Treviño Garza;8155500145;Pepe;Bancomer;Terreno;$980,000.00;;;Firmado;15/06/2025;;',
  'Luis Ortega Salas;5555500146;Diego Herrera;;;;;;;;;',
  'LUIS ORTEGA SALAS;(55) 5550-0146;;;;;;;;;;',
  'Paulina Ibáñez Cano;555550014;;Santander;Liquidez;2.6M;$4,000,000.00;15;Prospecto;;;',
  'María de los Ángeles Fernández de Castro y Villaseñor Ruiz;5555500148;;Banco Azteca;Terreno;900000;1200000;10;;;;',
];

export async function pickSpreadsheet(page: Page, lines: string[], button = 'Elegir archivo') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  const buffer = Buffer.from(lines.join('\r\n'), 'latin1');
  await chooser.setFiles({ name: 'Cartera.csv', mimeType: 'text/csv', buffer });
}

export async function answerImportQuestions(page: Page) {
  await page.getByLabel('¿Quién atiende las 2 filas de «Pepe»?').selectOption('Diego Herrera');
  await page.getByRole('radio', { name: 'Sí, ya se cobró' }).click();
}
