import type { Href } from 'expo-router';

import type { CreditDetail, DocumentRequirementResponse } from '@/lib/api/generated';

/** The props of every part that is about one checklist item. */
export interface RequirementScope {
  credit: CreditDetail;
  requirement: DocumentRequirementResponse;
}

/** The `path` of the API's requirement routes. */
export function getRequirementPath({ credit, requirement }: RequirementScope): {
  credit_id: string;
  requirement_id: string;
} {
  return { credit_id: credit.id, requirement_id: requirement.id };
}

export function getViewerHref({ credit, requirement }: RequirementScope): Href {
  return `/credits/${credit.id}/documents/${requirement.id}`;
}
