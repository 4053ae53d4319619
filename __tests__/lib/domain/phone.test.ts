import { buildTelUrl, buildWhatsAppUrl, formatPhone } from '@/lib/domain/phone';

it.each([
  ['5555500142', '55 5550 0142'],
  ['2225550142', '222 555 0142'],
])('groups %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

it('dials with the country code', () => {
  expect(buildTelUrl('5555500142')).toBe('tel:+525555500142');
});

it('carries any message text through a WhatsApp URL', () => {
  const message = '<b>Ana</b> & "Luis"\nhttps://meet.test/abc?x=1#y';

  const url = new URL(buildWhatsAppUrl('5555500142', message));

  expect([url.pathname, url.searchParams.get('text')]).toEqual(['/525555500142', message]);
});
