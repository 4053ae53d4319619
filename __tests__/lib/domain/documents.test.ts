import {
  buildApprovedRequirement,
  buildDocumentFile,
  buildRejectedRequirement,
  buildRequirement,
  buildUploadedRequirement,
  NOW,
} from '@/__tests__/support/fixtures/documents';
import {
  describeFileLoss,
  findNextToReview,
  formatApprovalCount,
  formatItemCaption,
  getExpiryState,
  isChecklistComplete,
  isWaitingForClient,
  sortByUrgency,
} from '@/lib/domain/documents';

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

it.each([
  [null, 'valid'],
  ['2027-01-29', 'valid'],
  ['2027-01-28', 'expiring'],
  ['2027-01-21', 'expiring'],
  ['2027-01-20', 'expired'],
])('treats an expiry of %s as %s', (expiresOn, expectedState) => {
  expect(getExpiryState(buildApprovedRequirement({ expiresOn }))).toBe(expectedState);
});

it.each([
  ['Pedido hace 9 días', buildRequirement()],
  ['Tiene más de 3 meses', buildRejectedRequirement()],
  ['1 archivo · vence en 3 días', buildApprovedRequirement({ expiresOn: '2027-01-24' })],
  [
    '1 archivo · hace 12 min',
    buildUploadedRequirement({
      files: [buildDocumentFile({ status: 'rejected' }), buildDocumentFile()],
    }),
  ],
])('captions an item "%s"', (expectedCaption, item) => {
  expect(formatItemCaption(item)).toBe(expectedCaption);
});

it('sorts what needs the broker first, with expired items among the missing', () => {
  const items = [
    buildRequirement({ label: 'not applicable', status: 'not_applicable' }),
    buildApprovedRequirement({ label: 'approved' }),
    buildApprovedRequirement({ label: 'expired', expiresOn: '2027-01-01' }),
    buildRejectedRequirement({ label: 'rejected' }),
    buildUploadedRequirement({ label: 'uploaded' }),
  ];

  expect(sortByUrgency(items).map(({ label }) => label)).toEqual([
    'uploaded',
    'rejected',
    'expired',
    'approved',
    'not applicable',
  ]);
});

it('wraps around the checklist to find the next item to review', () => {
  const [first, current] = [buildUploadedRequirement(), buildUploadedRequirement()];

  expect(findNextToReview([first, current, buildRequirement()], current.id)).toBe(first);
});

it('never offers the current item as the next to review', () => {
  const current = buildUploadedRequirement();

  expect(findNextToReview([current], current.id)).toBeUndefined();
});

describe('an item that does not apply', () => {
  const items = [buildApprovedRequirement(), buildRequirement({ status: 'not_applicable' })];

  it('is left out of the count', () => {
    expect(formatApprovalCount(items)).toBe('1 de 1 aprobado');
  });

  it('does not keep the checklist incomplete', () => {
    expect(isChecklistComplete(items)).toBe(true);
  });
});

it('counts the files that a removal deletes', () => {
  expect(describeFileLoss([buildUploadedRequirement(), buildRejectedRequirement()])).toBe(
    ' Se eliminarán para siempre 2 archivos.',
  );
});

it.each([
  [[buildRejectedRequirement(), buildApprovedRequirement()], true],
  [[buildRequirement(), buildUploadedRequirement()], false],
  [[buildApprovedRequirement()], false],
])(
  'waits for the client only with something missing and nothing to review (%#)',
  (items, expected) => {
    expect(isWaitingForClient(items)).toBe(expected);
  },
);
