import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { TodayScope } from '@/lib/api/generated';

import { SECTION_HEADINGS, type SectionName } from './sections';

/** The server stops counting just past this number. */
const MAX_EXACT_COUNT = 50;

interface SectionPreviewProps {
  section: SectionName;
  scope: TodayScope;
  count: number;
  hasMoreRows: boolean;
  children: ReactNode;
}

/** A section's count and first rows, with a way to its whole list. An empty one renders nothing. */
export function SectionPreview({
  section,
  scope,
  count,
  hasMoreRows,
  children,
}: SectionPreviewProps): ReactElement | null {
  if (count === 0) return null;
  const { title, tone } = SECTION_HEADINGS[section];
  return (
    <>
      <SectionHeader
        title={title}
        count={count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count}
        countTone={tone}
      />
      <RowGroup>
        {children}
        {hasMoreRows && (
          <Button
            variant="text"
            label="Ver todo"
            aria-label={`Ver todo: ${title}`}
            onPress={() =>
              router.push({ pathname: '/today/[section]', params: { section, scope } })
            }
          />
        )}
      </RowGroup>
    </>
  );
}
