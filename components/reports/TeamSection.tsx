import type { ReactElement } from 'react';

import { ParticipantAvatar } from '@/components/commissions/ParticipantAvatar';
import { AmountText } from '@/components/ui/AmountText';
import { ListRow } from '@/components/ui/ListRow';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { ParticipantTotal } from '@/lib/api/generated';
import { formatCents } from '@/lib/domain/money';
import { formatPeriod, type ReportPeriod } from '@/lib/domain/reportPeriod';
import { capitalize } from '@/lib/domain/text';
import { useTeamReport } from '@/lib/queries/reports';

import { BrokerGoalRow } from './BrokerGoalRow';
import { openFigureCredits } from './figures';

/** The admin's breakdowns: each broker against their goal, and what each participant earned. */
export function TeamSection({ period }: { period: ReportPeriod }): ReactElement {
  const query = useTeamReport(period);
  const periodCaption = capitalize(formatPeriod(period));
  return (
    <>
      <SectionHeader title="Asesores" caption={periodCaption} />
      <QueryBoundary query={query}>
        {({ brokers, participants, hasWholeMonths }) => (
          <>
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
        )}
      </QueryBoundary>
    </>
  );
}

interface ParticipantRowProps {
  participant: ParticipantTotal;
  period: ReportPeriod;
}

function ParticipantRow({ participant, period }: ParticipantRowProps): ReactElement {
  const { userId, name, shareCents, receivableCents } = participant;
  const owner = userId ? { broker: userId } : { partyLabel: name };
  return (
    <ListRow
      title={name}
      caption={receivableCents > 0 ? `${formatCents(receivableCents)} por cobrar` : 'Todo cobrado'}
      leading={<ParticipantAvatar name={name} isUser={userId !== null} />}
      trailing={<AmountText cents={shareCents} />}
      onPress={() => openFigureCredits({ ...period, ...owner, figure: 'share', ownerName: name })}
    />
  );
}
