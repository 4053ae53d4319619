import { useState } from 'react';

import { useDevice } from '@/lib/device/DeviceContext';

/**
 * Returns one `Idempotency-Key` for the lifetime of a create form, so that a double tap or a retry
 * after a timeout creates a single record.
 */
export function useIdempotencyHeaders(): { 'Idempotency-Key': string } {
  const { createUuid } = useDevice();
  const [headers] = useState(() => ({ 'Idempotency-Key': createUuid() }));
  return headers;
}
