import { buildTemplateItem } from '@/__tests__/support/fixtures/agency';
import { getItemKey, removeItem, sortItemsByKeys, upsertItem } from '@/lib/domain/templateItems';

const ine = buildTemplateItem({ label: 'INE' });
const curp = buildTemplateItem({ label: 'CURP' });
const deed = buildTemplateItem({ label: 'Escritura', group: 'property' });

it('keeps the position of a renamed item', () => {
  const passport = buildTemplateItem({ label: 'Pasaporte' });
  expect(upsertItem([ine, curp], getItemKey(ine), passport)).toEqual([passport, curp]);
});

it('appends a new item', () => {
  expect(upsertItem([ine], undefined, curp)).toEqual([ine, curp]);
});

it('leaves an item with the same label in another group when removing', () => {
  const sellerIne = buildTemplateItem({ label: 'INE', group: 'property' });
  expect(removeItem([ine, sellerIne], getItemKey(ine))).toEqual([sellerIne]);
});

it('sorts an item that the new order does not know to the end', () => {
  expect(sortItemsByKeys([deed, ine, curp], [curp, ine].map(getItemKey))).toEqual([
    curp,
    ine,
    deed,
  ]);
});
