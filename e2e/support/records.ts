/** Arranges clients and credits through the API. Each function returns the server's reply. */
import { PIPELINE_STAGES } from '../../constants/labels';
import { getToday } from '../../lib/domain/dates';
import type { TestUser } from './users';

export async function findBank(user: TestUser, name = 'Banorte') {
  const { items } = await user.api.get('/banks');
  return items.find((bank: { name: string }) => bank.name === name);
}

export function createClient(user: TestUser, fields: object = {}) {
  return user.api.post('/clients', {
    fullName: 'Ángela Núñez Ríos',
    phone: '5555500142',
    ...fields,
  });
}

/** Creates a Banorte credit, and a client for it unless `fields` has a `clientId`. */
export async function createCredit(user: TestUser, fields: Record<string, unknown> = {}) {
  return user.api.post('/credits', {
    clientId: fields.clientId ?? (await createClient(user)).id,
    bankId: fields.bankId ?? (await findBank(user)).id,
    product: 'adquisicion',
    requestedCents: 260_000_000,
    propertyValueCents: 300_000_000,
    termYears: 20,
    ...fields,
  });
}

/** Moves a credit forward to `stage`. It signs today for the requested amount unless told otherwise. */
export async function advanceCredit(
  user: TestUser,
  creditId: string,
  stage: (typeof PIPELINE_STAGES)[number],
  signing: { signedAt?: string; signedCents?: number } = {},
) {
  const path = `/credits/${creditId}`;
  const credit = await user.api.get(path);
  for (
    let index = PIPELINE_STAGES.indexOf(credit.stage);
    index < PIPELINE_STAGES.indexOf(stage);
    index++
  ) {
    const toStage = PIPELINE_STAGES[index + 1];
    await user.api.post(`${path}/stage`, {
      fromStage: PIPELINE_STAGES[index],
      toStage,
      ...(toStage === 'firmado' && {
        signedAt: getToday(),
        signedCents: credit.requestedCents,
        ...signing,
      }),
    });
  }
  return user.api.get(path);
}
