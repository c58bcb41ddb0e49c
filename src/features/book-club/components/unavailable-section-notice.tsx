import type { ReactElement } from 'react';

import { Notice } from '@/components/notice';
import { useContentAccess } from '@/hooks/use-content-access';
import type { UnavailableStatus } from '@/hooks/use-library-item';

interface UnavailableSectionNoticeProps {
  status: UnavailableStatus;
  bookTitle: string;
}

export function UnavailableSectionNotice({
  status,
  bookTitle,
}: UnavailableSectionNoticeProps): ReactElement {
  const { requestUnlock } = useContentAccess();
  if (status === 'missing') {
    return (
      <Notice
        icon="library"
        title="No longer in the library"
        message="This section was withdrawn in a recent update. Your notes remain yours."
      />
    );
  }
  return (
    <Notice
      icon="lock"
      title="The questions are locked"
      message="They are part of Irongall Premium. Your notes remain yours."
      action={{
        label: 'Unlock',
        onPress: () => requestUnlock({ reason: 'club', itemTitle: bookTitle }),
      }}
    />
  );
}
