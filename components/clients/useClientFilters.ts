import { router, useLocalSearchParams } from 'expo-router';

import { STAGES } from '@/constants/labels';
import type { ClientFilters } from '@/lib/queries/clients';
import { useIsAdmin } from '@/lib/session/useSession';

type FilterParams = Partial<Record<keyof ClientFilters, string>>;

interface ClientFilterState {
  filters: ClientFilters;
  hasFilters: boolean;
  /** An undefined value removes its filter. */
  setFilters: (changes: FilterParams) => void;
  clearFilters: () => void;
}

const NO_FILTERS = { stage: undefined, bank: undefined, broker: undefined, archived: undefined };

/** The filters live in the route's parameters, so that other screens can link to a filtered list. */
export function useClientFilters(): ClientFilterState {
  const isAdmin = useIsAdmin();
  const params = useLocalSearchParams<FilterParams>();
  const filters = {
    stage: STAGES.find((stage) => stage === params.stage),
    bank: params.bank || undefined,
    broker: (isAdmin && params.broker) || undefined,
    archived: params.archived === 'true' || undefined,
  };

  return {
    filters,
    hasFilters: Object.values(filters).some(Boolean),
    setFilters: (changes) => router.setParams(changes),
    clearFilters: () => router.setParams(NO_FILTERS),
  };
}
