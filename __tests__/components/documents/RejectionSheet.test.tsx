import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildCredit } from '@/__tests__/support/fixtures/credits';
import {
  buildDocumentFile,
  buildRejectedRequirement,
  buildUploadedRequirement,
} from '@/__tests__/support/fixtures/documents';
import { pressButton } from '@/__tests__/support/interactions';
import { renderWithCredit } from '@/__tests__/support/renderWithCredit';
import { RejectionSheet } from '@/components/documents/viewer/RejectionSheet';

const REVIEW_ROUTE = 'POST /credits/:creditId/documents/:requirementId/review';
const [FRONT, BACK] = [buildDocumentFile(), buildDocumentFile()];

function renderSheet(seenFiles = [FRONT, BACK]) {
  const requirement = buildUploadedRequirement({ files: [FRONT, BACK] });
  const credit = buildCredit({ documents: [requirement] });
  const params = {
    creditId: credit.id,
    requirementId: requirement.id,
    fileIds: seenFiles.map(({ id }) => id).join(','),
    currentFileId: seenFiles.at(-1)!.id,
  };
  const { server } = renderWithCredit(<RejectionSheet />, credit, {
    routes: { [REVIEW_ROUTE]: () => buildRejectedRequirement() },
  });
  // The sheet opens over the viewer, and a rejection closes both.
  act(() => router.replace(`/credits/${credit.id}/documents/${requirement.id}`));
  act(() => router.push(`/screen?${new URLSearchParams(params)}` as never));
  return server;
}

async function rejectWithChips(...names: string[]) {
  for (const name of names) fireEvent.press(await screen.findByRole('radio', { name }));
  await pressButton(/Rechazar y pedir otro|Pedir lo que falta/);
}

async function expectReview(server: ReturnType<typeof renderSheet>, body: object) {
  await waitFor(() => expect(server.getRequests(REVIEW_ROUTE)).toMatchObject([{ body }]));
}

it('rejects every file with a common reason', async () => {
  const server = renderSheet();

  await rejectWithChips('No se lee bien');

  await expectReview(server, {
    status: 'rejected',
    rejectReason: 'No se lee bien',
    rejectedFileIds: null,
    isIncomplete: false,
  });
});

it('rejects only the file that was on screen', async () => {
  const server = renderSheet();

  await rejectWithChips('Está cortado', 'Solo el archivo 2');

  await expectReview(server, { rejectedFileIds: [BACK.id] });
});

it('keeps the files when the reason is that more are missing', async () => {
  const server = renderSheet();

  await rejectWithChips('Falta el reverso');

  await expectReview(server, { isIncomplete: true });
});

it('stops keeping the files when the reason changes to a fault in them', async () => {
  const server = renderSheet();

  await rejectWithChips('Falta el reverso', 'No se lee bien');

  await expectReview(server, { isIncomplete: false });
});

it('does not claim a file that arrived after the viewer was left', async () => {
  const server = renderSheet([FRONT]);

  await rejectWithChips('Falta el reverso');

  await expectReview(server, { fileIds: [FRONT.id] });
});

it('needs a reason', async () => {
  renderSheet();

  await rejectWithChips();

  expect(await screen.findByText('Elige un motivo o escribe el tuyo.')).toBeOnTheScreen();
});
