import { screen } from '@testing-library/react-native';

import { createId } from '@/__tests__/support/fixtures/ids';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { FigureCreditsScreen } from '@/components/reports/FigureCreditsScreen';
import type { ReportCredit, ReportCreditPage } from '@/lib/api/generated';

const CREDIT: ReportCredit = {
  creditId: createId(),
  clientName: 'Ángela Núñez Ríos',
  bankName: 'Banorte',
  brokerName: 'Mariana Solís',
  signedAt: '2027-01-08',
  isCollected: false,
  amountCents: 1_200_000,
};

function renderList(credit: ReportCredit, pendingRateCount = 0) {
  const page: ReportCreditPage = {
    items: [credit],
    nextCursor: null,
    total: { amountCents: 9_900_000, creditCount: 7, pendingRateCount },
  };
  renderScreen(<FigureCreditsScreen />, {
    params: { figure: 'share', startDate: '2027-01-01', endDate: '2027-12-31' },
    routes: { 'GET /reports/credits': () => page },
  });
}

it("shows the server's total for all pages", async () => {
  renderList(CREDIT);

  expect(await screen.findByText('$99,000')).toBeOnTheScreen();
  expect(screen.getByText('7 créditos firmados en 2027')).toBeOnTheScreen();
});

it('says that the total leaves out pending rates of any page', async () => {
  renderList(CREDIT, 2);

  expect(
    await screen.findByText('No incluye 2 créditos que aún no tienen tasa.'),
  ).toBeOnTheScreen();
});

it('opens a credit from its row', async () => {
  renderList(CREDIT);

  await pressButton(/Ángela Núñez Ríos/);

  expect(screen).toHavePathname(`/credits/${CREDIT.creditId}`);
});

it("lists a colleague's credit with no link", async () => {
  renderList({ ...CREDIT, creditId: null, clientName: null, brokerName: 'Diego Herrera' });

  expect(await screen.findByText('Crédito de Diego Herrera')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Banorte/ })).not.toBeOnTheScreen();
});

it('marks a pending rate instead of showing $0', async () => {
  renderList({ ...CREDIT, amountCents: null });

  expect(await screen.findByText('Tasa pendiente')).toBeOnTheScreen();
});
