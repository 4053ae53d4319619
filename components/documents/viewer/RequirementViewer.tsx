import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRequireOnline } from '@/components/ui/useRequireOnline';
import { isApplicable } from '@/lib/domain/documents';

import type { RequirementScope } from '../requirementScope';
import { UploadSheet } from '../upload/UploadSheet';
import { UploadStatus } from '../upload/UploadStatus';
import { PageCaption } from './PageCaption';
import { PagePager } from './PagePager';
import { ReopenDialog } from './ReopenDialog';
import { ReviewFooter } from './ReviewFooter';
import { ShareFileButton } from './ShareFileButton';
import { StatusNotice } from './StatusNotice';
import { useViewerPages } from './useViewerPages';
import { ViewerMenu } from './ViewerMenu';

export function RequirementViewer(scope: RequirementScope): ReactElement {
  const { credit, requirement } = scope;
  const viewerPages = useViewerPages(requirement.files);
  const { currentPage } = viewerPages;
  const requireOnline = useRequireOnline();
  const [openOverlay, setOpenOverlay] = useState<'upload' | 'reopen' | null>(null);
  const [hasShownPage, setHasShownPage] = useState(false);
  const openUploadSheet = requireOnline(() => setOpenOverlay('upload'));
  const closeOverlay = (): void => setOpenOverlay(null);
  const ownerName =
    (requirement.group === 'co_borrower' && credit.coBorrowerName) || credit.clientName;

  return (
    <StackScreen
      isScrollable={false}
      title={requirement.label}
      subtitle={ownerName}
      actions={
        <>
          {currentPage && (
            <ShareFileButton page={currentPage} baseName={`${requirement.label} ${ownerName}`} />
          )}
          {credit.isEditable && (
            <ViewerMenu {...scope} currentPage={currentPage} onUpload={openUploadSheet} />
          )}
        </>
      }
      footer={
        credit.isEditable &&
        isApplicable(requirement) && (
          <ReviewFooter
            {...scope}
            viewerPages={viewerPages}
            hasShownPage={hasShownPage}
            onUpload={openUploadSheet}
            onReopen={requireOnline(() => setOpenOverlay('reopen'))}
          />
        )
      }
    >
      <StatusNotice {...scope} />
      <UploadStatus requirementId={requirement.id} />
      {currentPage ? (
        <>
          <PagePager
            {...viewerPages}
            label={requirement.label}
            onPageLoadEnd={() => setHasShownPage(true)}
          />
          <PageCaption {...viewerPages} currentPage={currentPage} />
        </>
      ) : (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title="Sin archivos"
          hint={credit.isEditable ? 'Sube uno, o espera a que tu cliente lo suba.' : undefined}
        />
      )}
      <UploadSheet {...scope} isVisible={openOverlay === 'upload'} onClose={closeOverlay} />
      <ReopenDialog {...scope} isVisible={openOverlay === 'reopen'} onClose={closeOverlay} />
    </StackScreen>
  );
}
