import { buildInvitationMessage, buildReminderMessage } from '@/lib/domain/portalMessages';

const PORTAL_URL = 'https://zaguan.test/portal/abc';
const INE = { label: 'INE', rejectReason: null };

function buildReminder(options: Partial<Parameters<typeof buildReminderMessage>[0]>) {
  const defaults = { clientName: 'Ángela Núñez Ríos', missingDocuments: [INE], url: PORTAL_URL };
  return buildReminderMessage({ ...defaults, ...options });
}

it('ends the invitation with the link on its own line', () => {
  expect(buildInvitationMessage('Ángela Núñez', PORTAL_URL).split('\n').at(-1)).toBe(PORTAL_URL);
});

it('reminds by first name, with each document and the reason for a rejection', () => {
  const missingDocuments = [{ label: 'Predial', rejectReason: 'No se lee' }, INE];

  expect(buildReminder({ missingDocuments })).toBe(
    'Hola, Ángela. Para avanzar con tu crédito nos faltan:\n\n' +
      `• Predial (No se lee)\n• INE\n\nPuedes subirlos aquí:\n${PORTAL_URL}`,
  );
});

it('uses the singular for one document', () => {
  expect(buildReminder({})).toMatch(/nos falta:.*subirlo aquí/s);
});

it('counts the documents that a long list leaves out', () => {
  expect(buildReminder({ missingDocuments: Array(14).fill(INE) })).toContain('• y 6 más');
});

it('refers to the earlier link when there is no URL', () => {
  expect(buildReminder({ url: null })).toMatch(/en la liga que ya te enviamos\.$/);
});
