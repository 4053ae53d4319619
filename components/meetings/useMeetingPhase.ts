import { useEffect, useState } from 'react';

import type { MeetingResponse } from '@/lib/api/generated';
import { getMeetingPhase, type MeetingPhase } from '@/lib/domain/meetings';

const CLOCK_INTERVAL_MS = 15_000;

/** Follows the clock, so that a screen left open shows when the call opens and closes. */
export function useMeetingPhase(meeting: MeetingResponse): MeetingPhase {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return getMeetingPhase(meeting, now);
}
