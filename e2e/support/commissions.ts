/** Arranges commissions and bank offers through the API. */
import { advanceCredit, createCredit, findBank } from './records';
import type { TestUser } from './users';

export const SPLIT_60_40 = [
  { partyLabel: 'Asesor', pct: '60', isCreditBroker: true },
  { partyLabel: 'Agencia', pct: '40' },
];

export async function setBankRate(admin: TestUser, commissionRatePct: string): Promise<void> {
  await admin.api.patch(`/banks/${(await findBank(admin)).id}`, { commissionRatePct });
}

/** Signs a Banorte credit today, split 60% to its broker and 40% to "Agencia". */
export async function createSignedCredit(
  broker: TestUser,
  { signedCents = 200_000_000, clientId }: { signedCents?: number; clientId?: string } = {},
) {
  const credit = await createCredit(broker, clientId ? { clientId } : {});
  await broker.api.put(`/credits/${credit.id}/commission-shares`, { shares: SPLIT_60_40 });
  return advanceCredit(broker, credit.id, 'firmado', { signedCents });
}

export async function saveAuthorizedOffer(
  user: TestUser,
  creditId: string,
  bankName: string,
  terms: object,
): Promise<void> {
  const bank = await findBank(user, bankName);
  await user.api.put(`/credits/${creditId}/offers/${bank.id}`, { status: 'authorized', ...terms });
}
