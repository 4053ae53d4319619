import { screen } from '@testing-library/react-native';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import { createId } from '@/__tests__/support/fixtures/ids';
import { buildPage } from '@/__tests__/support/fixtures/pages';
import { BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { fillField, pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { HistorySection } from '@/components/history/HistorySection';
import { NoteFormSheet } from '@/components/history/NoteFormSheet';
import type { HistoryEvent } from '@/lib/api/generated';

const CREDIT = buildCredit();

function buildEvent(fields: Partial<HistoryEvent>): HistoryEvent {
  return {
    id: createId(),
    kind: 'note',
    summary: 'Nota',
    note: null,
    fromStage: null,
    toStage: null,
    byUserName: BROKER.name,
    at: '2027-01-21T01:30:00Z',
    ...fields,
  };
}

function renderHistory(events: HistoryEvent[], olderEvents?: HistoryEvent[]) {
  renderScreen(<HistorySection credit={CREDIT} />, {
    now: '2027-01-21T16:00:00Z',
    routes: {
      'GET /credits/:creditId/history': ({ query }) =>
        query.cursor ? buildPage(olderEvents!) : buildPage(events, olderEvents && 'older'),
    },
  });
}

it('says who acted and when, in Mexico City time', async () => {
  renderHistory([buildEvent({})]);

  expect(await screen.findByText('Mariana Solís · 20 de enero, 19:30')).toBeOnTheScreen();
});

it('credits a portal upload to the client', async () => {
  renderHistory([buildEvent({ kind: 'document_uploaded', byUserName: null })]);

  expect(await screen.findByText(/^Cliente ·/)).toBeOnTheScreen();
});

it('loads older events on request', async () => {
  renderHistory([buildEvent({})], [buildEvent({ note: 'Primera llamada' })]);

  await pressButton('Ver anteriores');

  expect(await screen.findByText('Primera llamada')).toBeOnTheScreen();
});

it('saves a note', async () => {
  const { server } = renderScreen(<NoteFormSheet />, {
    params: { creditId: CREDIT.id },
    routes: {
      'GET /credits/:creditId': () => CREDIT,
      'POST /credits/:creditId/notes': () => undefined,
    },
  });
  await fillField('Nota', 'Llamar por la tarde');

  await pressButton('Guardar nota');
  await screen.findByText('Nota guardada');

  expect(server.getRequests('POST /credits/:creditId/notes')).toMatchObject([
    { params: { creditId: CREDIT.id }, body: { note: 'Llamar por la tarde' } },
  ]);
});
