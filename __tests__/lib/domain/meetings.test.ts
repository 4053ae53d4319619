import { buildMeeting } from '@/__tests__/support/fixtures/meetings';
import { buildInvitationMessage, getMeetingPhase } from '@/lib/domain/meetings';

it.each([
  ['2027-01-21T23:14:59Z', 'upcoming'],
  ['2027-01-21T23:15:00Z', 'open'],
  ['2027-01-22T00:59:59Z', 'open'],
  ['2027-01-22T01:00:00Z', 'ended'],
])('at %s the meeting is %s', (now, expected) => {
  expect(getMeetingPhase(buildMeeting(), new Date(now))).toBe(expected);
});

it('ends the invitation with the link, so that no punctuation joins it', () => {
  expect(buildInvitationMessage(buildMeeting())).toMatch(/\nhttps:\/\/meet\.test\/abc$/);
});
