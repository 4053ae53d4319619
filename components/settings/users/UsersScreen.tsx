import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackScreen } from '@/components/ui/StackScreen';
import { StepBar } from '@/components/ui/StepBar';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/spacing';
import type { TeamMemberResponse, TeamResponse } from '@/lib/api/generated';
import { formatCount, pluralize } from '@/lib/domain/text';
import { useTeam } from '@/lib/queries/users';
import { useCurrentUser } from '@/lib/session/useSession';

import { InvitationRow } from './InvitationRow';
import { MemberRow } from './MemberRow';

export function UsersScreen(): ReactElement {
  const query = useTeam();
  const { role } = useCurrentUser();

  // Admins can demote themselves here.
  useEffect(() => {
    if (role !== 'admin') router.dismissTo('/settings');
  }, [role]);

  const skeleton = (
    <>
      <Skeleton height={140} radius={RADII.hero} />
      <RowsSkeleton rowCount={3} />
    </>
  );
  return (
    <StackScreen
      title="Usuarios"
      onRefresh={query.refetch}
      footer={
        <Button
          icon="person-add-outline"
          label="Invitar usuario"
          onPress={() => router.push('/sheets/invite-user')}
        />
      }
    >
      <QueryBoundary query={query} skeleton={skeleton}>
        {(team) => <Team team={team} />}
      </QueryBoundary>
    </StackScreen>
  );
}

function Team({ team }: { team: TeamResponse }): ReactElement {
  const { seatLimit, usedSeatCount, users, invitations } = team;
  const freeSeatCount = seatLimit - usedSeatCount;
  const adminCount = users.filter((user) => user.active && user.role === 'admin').length;
  const renderMember = (member: TeamMemberResponse): ReactElement => (
    <MemberRow
      key={member.id}
      member={member}
      isLastAdmin={member.role === 'admin' && adminCount === 1}
    />
  );
  const activeRows = users.filter((user) => user.active).map(renderMember);
  const inactiveRows = users.filter((user) => !user.active).map(renderMember);
  const invitationRows = invitations.map((invitation) => (
    <InvitationRow key={invitation.id} invitation={invitation} />
  ));
  return (
    <>
      <HeroCard>
        <Text variant="caption" color="heroSecondaryText">
          Lugares de tu plan en uso
        </Text>
        <Text variant="display" color="heroText">
          {usedSeatCount} de {seatLimit}
        </Text>
        <StepBar
          label="Lugares en uso"
          stepCount={seatLimit}
          completedCount={usedSeatCount}
          isOnHero
        />
        <Text variant="caption" color="heroSecondaryText">
          {freeSeatCount > 0
            ? `Te ${pluralize(freeSeatCount, 'queda', 'quedan')} ${formatCount(freeSeatCount, 'lugar libre', 'lugares libres')}`
            : 'No quedan lugares libres'}
        </Text>
      </HeroCard>
      <Section title="Activos" rows={activeRows} />
      <Section title="Invitaciones" rows={invitationRows} />
      <Section title="Desactivados" rows={inactiveRows} />
    </>
  );
}

function Section({ title, rows }: { title: string; rows: ReactElement[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} count={rows.length} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
