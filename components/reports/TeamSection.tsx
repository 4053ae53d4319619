import type { ReactElement } from 'react';

import { ParticipantAvatar } from '@/components/commissions/ParticipantAvatar';
import { AmountText } from '@/components/ui/AmountText';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { ParticipantTotal, TeamReport } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import { formatPeriod, type ReportPeriod } from '@/lib/domain/reportPeriod';
import { capitalize, joinCaption } from '@/lib/domain/text';

import { BrokerGoalRow } from './BrokerGoalRow';
import { openFigureCredits } from './figures';

interface TeamSectionProps {
  team: TeamReport;
  period: ReportPeriod;
}

/** The admin's breakdowns: each broker against their goal, and what each participant earned. */
export function TeamSection({ team, period }: TeamSectionProps): ReactElement {
  const { brokers, participants, hasWholeMonths } = team;
  const periodCaption = capitalize(formatPeriod(period));
  return (
    <>
      <SectionHeader title="Asesores" caption={periodCaption} />
      <RowGroup>
        {brokers.map((broker) => (
          <BrokerGoalRow
            key={broker.userId}
            broker={broker}
            isGoalComparable={hasWholeMonths}
            onPress={() =>
              openFigureCredits({
                ...period,
                figure: 'signed',
                broker: broker.userId,
                ownerName: broker.name,
              })
            }
          />
        ))}
      </RowGroup>
      {!hasWholeMonths && (
        <Text variant="caption" color="secondaryText" align="center">
          Elige meses completos para comparar con las metas.
        </Text>
      )}
      {participants.length > 0 && (
        <>
          <SectionHeader title="Reparto" caption={periodCaption} />
          <RowGroup>
            {participants.map((participant) => (
              <ParticipantRow
                key={participant.userId ?? participant.name}
                participant={participant}
                period={period}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

interface ParticipantRowProps {
  participant: ParticipantTotal;
  period: ReportPeriod;
}

function ParticipantRow({ participant, period }: ParticipantRowProps): ReactElement {
  const { userId, name, shareCents, receivableCents, hasPendingRate } = participant;
  const owner = userId ? { broker: userId } : { partyLabel: name };
  const outstandingCaption = joinCaption(
    receivableCents > 0 && `${formatCents(receivableCents)} por cobrar`,
    hasPendingRate && 'No incluye créditos sin tasa',
  );
  return (
    <ListRow
      title={name}
      caption={outstandingCaption || 'Todo cobrado'}
      leading={<ParticipantAvatar name={name} isUser={userId !== null} />}
      trailing={<AmountText cents={shareCents} />}
      onPress={() => openFigureCredits({ ...period, ...owner, figure: 'share', ownerName: name })}
    />
  );
}
