import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Select } from '@/components/ui/Select';
import type { ImportPreview, UnknownBroker } from '@/lib/api/generated';
import { formatCount } from '@/lib/domain/text';
import { useUsers } from '@/lib/queries/users';

export interface ImportAnswers {
  brokerAssignments: Record<string, string>;
  areSigningsCollected?: boolean;
}

interface ImportQuestionsProps {
  preview: ImportPreview;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function hasOpenQuestions(preview: ImportPreview, answers: ImportAnswers): boolean {
  return (
    preview.unknownBrokers.some(({ name }) => !answers.brokerAssignments[name]) ||
    (preview.undecidedCollectionCount > 0 && answers.areSigningsCollected === undefined)
  );
}

/** Asks for what the file leaves open. */
export function ImportQuestions(props: ImportQuestionsProps): ReactElement | null {
  const hasUnknownBrokers = props.preview.unknownBrokers.length > 0;
  const hasUndecidedCollections = props.preview.undecidedCollectionCount > 0;
  if (!hasUnknownBrokers && !hasUndecidedCollections) return null;
  return (
    <>
      <SectionHeader title="Antes de importar" />
      {hasUnknownBrokers && <BrokerQuestions {...props} />}
      {hasUndecidedCollections && <CollectionQuestion {...props} />}
    </>
  );
}

function describeBrokerQuestion({ name, rowCount }: UnknownBroker): string {
  const rows = rowCount === 1 ? 'la fila' : `las ${formatCount(rowCount, 'fila')}`;
  return `¿Quién atiende ${rows} ${name === '' ? 'sin asesor' : `de «${name}»`}?`;
}

function BrokerQuestions({ preview, answers, onChange }: ImportQuestionsProps): ReactElement {
  function assignBroker(name: string, userId: string): void {
    onChange({ ...answers, brokerAssignments: { ...answers.brokerAssignments, [name]: userId } });
  }

  return (
    <QueryBoundary query={useUsers()}>
      {(users) =>
        preview.unknownBrokers.map((broker) => (
          <Select
            key={broker.name}
            label={describeBrokerQuestion(broker)}
            placeholder="Elige a un asesor"
            options={users
              .filter((user) => user.active)
              .map((user) => ({ value: user.id, label: user.name }))}
            value={answers.brokerAssignments[broker.name] ?? ''}
            onChange={(userId) => assignBroker(broker.name, userId)}
          />
        ))
      }
    </QueryBoundary>
  );
}

function CollectionQuestion({ preview, answers, onChange }: ImportQuestionsProps): ReactElement {
  const { areSigningsCollected } = answers;
  return (
    <Field
      label={`¿Ya cobraste la comisión de ${formatCount(preview.undecidedCollectionCount, 'firma')}?`}
      hint={areSigningsCollected ? 'La fecha de cobro será la de cada firma.' : undefined}
    >
      <ChipRow>
        <Chip
          label="Sí, ya se cobró"
          isSelected={areSigningsCollected === true}
          onPress={() => onChange({ ...answers, areSigningsCollected: true })}
        />
        <Chip
          label="No, está por cobrar"
          isSelected={areSigningsCollected === false}
          onPress={() => onChange({ ...answers, areSigningsCollected: false })}
        />
      </ChipRow>
    </Field>
  );
}
