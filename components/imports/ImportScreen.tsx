import { Redirect } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import type { ImportSummary } from '@/lib/api/generated';
import { useIsAdmin } from '@/lib/session/useSession';

import { setImportDraft, useImportDraft } from './importDraft';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportResult } from './ImportResult';
import { ImportReview } from './ImportReview';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

export function ImportScreen(): ReactElement {
  const isAdmin = useIsAdmin();
  const { draft } = useImportDraft();
  const picker = useSpreadsheetPicker();
  const [summary, setSummary] = useState<ImportSummary | null>(null);

  useEffect(() => () => setImportDraft(null), []);

  if (!isAdmin) return <Redirect href="/" />;
  if (summary) return <ImportResult summary={summary} />;
  if (!draft) return <ImportIntroduction picker={picker} />;
  return (
    <ImportReview
      // The answers about one file do not apply to another.
      key={draft.request.file.uri}
      draft={draft}
      picker={picker}
      onImported={setSummary}
    />
  );
}
