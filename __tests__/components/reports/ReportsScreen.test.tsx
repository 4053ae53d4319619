import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { PARTICIPANTS } from '@/__tests__/support/fixtures/commissions';
import { createId } from '@/__tests__/support/fixtures/ids';
import { ADMIN, BROKER } from '@/__tests__/support/fixtures/sessionUsers';
import { createErrorResponse } from '@/__tests__/support/inMemoryServer';
import { pressButton } from '@/__tests__/support/interactions';
import { renderScreen } from '@/__tests__/support/renderScreen';
import { ReportsScreen } from '@/components/reports/ReportsScreen';
import type {
  ParticipantTotal,
  PortfolioCell,
  ReportSummary,
  TeamReport,
} from '@/lib/api/generated';

const SUMMARY_ROUTE = 'GET /reports/summary';
const EXPORT_ROUTE = 'GET /reports/export.csv';
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const BANORTE = { bankId: createId(), bankName: 'Banorte', brokerUserId: BROKER.id };
const HSBC = { bankId: createId(), bankName: 'HSBC', brokerUserId: ADMIN.id };

const SUMMARY: ReportSummary = {
  ...JANUARY,
  signedCents: 250_000_000,
  signedCount: 1,
  grossCents: 2_875_000,
  userShareCents: 1_725_000,
  receivableCents: 2_000_050,
  pendingRateCount: 0,
  team: null,
  months: [
    { month: '2026-11', signedCents: 0, signedCount: 0 },
    { month: '2026-12', signedCents: 12_345_678_950, signedCount: 3 },
    { month: '2027-01', signedCents: 250_000_000, signedCount: 1 },
  ],
};
const PORTFOLIO_CELLS: PortfolioCell[] = [
  { ...BANORTE, stage: 'prospecto', creditCount: 2, requestedCents: 500_000_000 },
  { ...BANORTE, stage: 'avaluo', creditCount: 1, requestedCents: 100_000_000 },
  { ...HSBC, stage: 'prospecto', creditCount: 1, requestedCents: 200_000_000 },
];
const AGENCY_TOTAL: ParticipantTotal = {
  userId: null,
  name: 'Agencia',
  shareCents: 1_150_000,
  receivableCents: 0,
  hasPendingRate: false,
};
const TEAM: TeamReport = {
  hasWholeMonths: true,
  brokers: [
    {
      userId: BROKER.id,
      name: BROKER.name,
      signedCents: 250_000_000,
      signedCount: 1,
      goalCents: 500_000_000,
      progressPct: 50,
    },
  ],
  participants: [AGENCY_TOTAL],
};

async function renderReports({ user = BROKER, summary = SUMMARY, team = TEAM } = {}) {
  const isAdmin = user.role === 'admin';
  const result = renderScreen(<ReportsScreen />, {
    user,
    now: '2027-02-01T01:30:00Z',
    routes: {
      [SUMMARY_ROUTE]: () => ({ ...summary, team: isAdmin ? team : null }),
      'GET /reports/portfolio': () => ({
        cells: PORTFOLIO_CELLS,
        brokers: isAdmin ? PARTICIPANTS : [],
      }),
      [EXPORT_ROUTE]: () => new Response('Cliente\r\n'),
    },
  });
  await screen.findByText('Firmado en enero de 2027');
  return {
    ...result,
    getLastQuery: (route: string) => result.server.getRequests(route).at(-1)?.query,
  };
}

const selectChoice = async (role: 'tab' | 'radio', name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, { name }));

it('starts on the current month of Mexico City', async () => {
  const { getLastQuery } = await renderReports();

  expect(getLastQuery(SUMMARY_ROUTE)).toEqual(JANUARY);
});

it.each([
  [/^Firmado en enero de 2027: \$2,500,000/, 'signed'],
  ['Comisión bruta: $28,750', 'gross'],
  ['Tu parte: $17,250', 'share'],
  ['Por cobrar: $20,000.50', 'receivable'],
])('opens the credits behind %s', async (name, figure) => {
  await renderReports();

  await pressButton(name);

  expect(screen).toHavePathname('/reports/credits');
  expect(screen).toHaveSearchParams(expect.objectContaining({ ...JANUARY, figure }));
});

it('says that the totals leave out pending rates', async () => {
  await renderReports({ summary: { ...SUMMARY, pendingRateCount: 2 } });

  const message = 'Las comisiones no incluyen 2 créditos que aún no tienen tasa.';
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('names an empty month for screen readers', async () => {
  await renderReports();

  expect(screen.getByLabelText('Noviembre de 2026: $0, 0 créditos')).toBeOnTheScreen();
});

it("shows a month's full amount when its bar is tapped", async () => {
  await renderReports();

  await pressButton(/^Diciembre de 2026/);

  expect(screen.getByText('$123,456,789.50')).toBeOnTheScreen();
});

it.each([
  ['Mes anterior', 'Noviembre de 2026'],
  ['Mes siguiente', 'Enero de 2027'],
])('moves the selected month with "%s"', async (arrowName, expectedMonth) => {
  await renderReports();
  await pressButton(/^Diciembre de 2026/);

  await pressButton(arrowName);

  expect(screen.getByText(expectedMonth)).toBeOnTheScreen();
});

it('requests a custom range', async () => {
  const { getLastQuery } = await renderReports();

  await selectChoice('tab', 'Otro');
  await pressButton(/^Desde/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2026-11-15');

  await waitFor(() => expect(getLastQuery(SUMMARY_ROUTE)?.startDate).toBe('2026-11-15'));
});

it('shows no figures for a reversed range', async () => {
  await renderReports();

  await selectChoice('tab', 'Otro');
  await pressButton(/^Desde/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-03-01');

  expect(await screen.findByText(/no puede ser anterior a la inicial/)).toBeOnTheScreen();
  expect(screen.queryByText('Tu parte')).not.toBeOnTheScreen();
});

it("opens the client list from a stage's bank", async () => {
  await renderReports();

  await pressButton('Prospecto: 3 créditos, $7,000,000');
  await pressButton('HSBC: 1 crédito, $2,000,000');

  expect(screen).toHavePathname('/clients');
  expect(screen).toHaveSearchParams(
    expect.objectContaining({ stage: 'prospecto', bank: HSBC.bankId }),
  );
});

it('flips the portfolio to group by bank', async () => {
  await renderReports();

  await pressButton('Ver por banco');

  expect(screen.getByLabelText('Banorte: 3 créditos, $6,000,000')).toBeOnTheScreen();
});

it('limits the portfolio to the chosen broker', async () => {
  await renderReports({ user: ADMIN });

  await selectChoice('radio', 'Mariana Solís');

  expect(screen.getByLabelText('Prospecto: 2 créditos, $5,000,000')).toBeOnTheScreen();
});

it('shows a broker neither the broker filter nor the team', async () => {
  await renderReports();

  expect(screen.queryByText(/^(Toda la agencia|Asesores)$/)).not.toBeOnTheScreen();
});

it('shows an admin each broker against their goal', async () => {
  await renderReports({ user: ADMIN });

  expect(await screen.findByText('50% de $5,000,000')).toBeOnTheScreen();
});

it('does not call a participant fully collected while a rate is pending', async () => {
  const participants = [{ ...AGENCY_TOTAL, hasPendingRate: true }];
  await renderReports({ user: ADMIN, team: { ...TEAM, participants } });

  expect(screen.getByText('No incluye créditos sin tasa')).toBeOnTheScreen();
  expect(screen.queryByText('Todo cobrado')).not.toBeOnTheScreen();
});

it("opens a label's shares from the totals per participant", async () => {
  await renderReports({ user: ADMIN });

  await pressButton(/^Agencia/);

  expect(screen).toHaveSearchParams(
    expect.objectContaining({ figure: 'share', partyLabel: 'Agencia' }),
  );
});

it('shares a dated file for the current filters', async () => {
  const { device, getLastQuery } = await renderReports({ user: ADMIN });
  await selectChoice('tab', 'Mes pasado');
  await selectChoice('radio', 'Mariana Solís');

  await pressButton('Exportar CSV');

  const name = 'zaguan-firmados-2026-12-01-a-2026-12-31.csv';
  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name })),
  );
  const expectedQuery = { startDate: '2026-12-01', endDate: '2026-12-31', broker: BROKER.id };
  expect(getLastQuery(EXPORT_ROUTE)).toEqual(expectedQuery);
});

it('reports a failed export', async () => {
  const { server } = await renderReports();
  const message = 'Usa una fecha entre 1990 y 2100.';
  server.setRoutes({ [EXPORT_ROUTE]: () => createErrorResponse(422, { message }) });

  await pressButton('Exportar CSV');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
