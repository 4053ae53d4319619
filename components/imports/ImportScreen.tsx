import { Redirect } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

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

  useEffect(() => () => setImportDraft(null), []);

  if (!isAdmin) return <Redirect href="/" />;
  if (!draft) return <ImportIntroduction picker={picker} />;
  if (draft.result) return <ImportResult summary={draft.result} draft={draft} picker={picker} />;
  return (
    <ImportReview
      // The answers about one file do not apply to another.
      key={draft.request.file.uri}
      draft={draft}
      picker={picker}
      onImported={(result) => setImportDraft({ ...draft, result })}
    />
  );
}
