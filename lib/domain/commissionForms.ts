import { BigNumber } from 'bignumber.js';
import { z } from 'zod';

import { type CalendarDate, formatDate, getToday } from './dates';
import { createNameField, createPercentField } from './fields';
import { formatPercentInput } from './money';

export const MAX_SHARE_COUNT = 10;

/** Values of a share's `participant` field. Any other value is a user's identifier. */
export const CREDIT_BROKER = 'creditBroker';
export const LABELED_PARTY = 'labeledParty';

export interface Share {
  partyLabel: string;
  pct: string;
  userId: string | null;
  isCreditBroker: boolean;
}

export interface ShareValues {
  participant: string;
  partyLabel: string;
  pct: string;
}

const sharePctField = createPercentField().refine(
  (pct) => new BigNumber(pct).isGreaterThan(0),
  'Debe ser mayor que 0%.',
);

const partyLabelField = createNameField();

/** Outputs the shares that the API takes. `userNames` maps each selectable user to their name. */
export function createSplitSchema(
  userNames: Map<string, string>,
): z.ZodType<{ shares: Share[] }, { shares: ShareValues[] }> {
  const shareSchema = z
    .object({
      participant: z.string().min(1, 'Elige al participante.'),
      partyLabel: z.string(),
      pct: sharePctField,
    })
    .transform(({ participant, partyLabel, pct }) => {
      const isCreditBroker = participant === CREDIT_BROKER;
      return {
        partyLabel: isCreditBroker ? 'Asesor' : (userNames.get(participant) ?? partyLabel),
        userId: userNames.has(participant) ? participant : null,
        isCreditBroker,
        pct,
      };
    })
    .pipe(
      z.object({
        partyLabel: partyLabelField,
        userId: z.string().nullable(),
        isCreditBroker: z.boolean(),
        pct: z.string(),
      }),
    );
  return z.object({ shares: z.array(shareSchema) });
}

export function toShareValues({ partyLabel, pct, userId, isCreditBroker }: Share): ShareValues {
  const participant = isCreditBroker ? CREDIT_BROKER : (userId ?? LABELED_PARTY);
  return {
    participant,
    partyLabel: participant === LABELED_PARTY ? partyLabel : '',
    pct: formatPercentInput(pct),
  };
}

export const commissionRateSchema = z.object({
  ratePct: createPercentField({ max: 5, decimalPlaces: 3 }),
});

export function createCollectionSchema(
  signedAt: CalendarDate,
): z.ZodType<{ collectedAt: CalendarDate }, { collectedAt: string }> {
  return z.object({
    collectedAt: z
      .string()
      .refine(
        (date) => date >= signedAt,
        `No puede ser antes de la firma, el ${formatDate(signedAt)}.`,
      )
      .refine((date) => date <= getToday(), 'La fecha no puede ser posterior a hoy.'),
  });
}
