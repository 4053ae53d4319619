import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StepBar } from '@/components/ui/StepBar';
import type { SetupProgress } from '@/lib/api/generated';

interface SetupStep {
  key: keyof SetupProgress;
  title: string;
  caption: string;
  icon: IconName;
  href: Href;
}

const STEPS: SetupStep[] = [
  {
    key: 'hasBankRates',
    title: 'Pon la tasa de tus bancos',
    caption: 'Con ella se calcula cada comisión',
    icon: 'business-outline',
    href: '/settings/banks',
  },
  {
    key: 'hasPrivacyDetails',
    title: 'Completa tu aviso de privacidad',
    caption: 'Domicilio y contacto de la agencia',
    icon: 'shield-checkmark-outline',
    href: '/sheets/agency-form',
  },
  {
    key: 'hasTeam',
    title: 'Invita a tu equipo',
    caption: 'Cada asesor ve solo sus clientes',
    icon: 'people-outline',
    href: '/sheets/invite-user',
  },
  {
    key: 'hasGoal',
    title: 'Fija la meta del mes',
    caption: 'Verás tu avance aquí cada día',
    icon: 'flag-outline',
    href: '/settings/goals',
  },
  {
    key: 'hasClient',
    title: 'Registra tu primer cliente',
    caption: 'Basta su nombre y teléfono',
    icon: 'person-add-outline',
    href: '/sheets/client-form',
  },
];

/** The steps that a new agency's admin still has to take. */
export function SetupCard({ progress }: { progress: SetupProgress }): ReactElement {
  const pendingSteps = STEPS.filter((step) => !progress[step.key]);
  const completedCount = STEPS.length - pendingSteps.length;
  return (
    <>
      <SectionHeader title="Prepara tu agencia" caption={`${completedCount} de ${STEPS.length}`} />
      <StepBar label="Pasos completados" stepCount={STEPS.length} completedCount={completedCount} />
      <RowGroup>
        {pendingSteps.map((step) => (
          <ListRow
            key={step.key}
            leading={<IconTile icon={step.icon} />}
            title={step.title}
            caption={step.caption}
            onPress={() => router.push(step.href)}
          />
        ))}
      </RowGroup>
    </>
  );
}
