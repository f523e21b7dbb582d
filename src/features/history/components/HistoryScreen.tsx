import { useEffect, useState, type ReactElement } from 'react';

import type { RunSummary } from '@/shared/model';
import { Banner, EmptyState, Screen, TabHeader } from '@/shared/ui';

import { useHealthNotice } from '../hooks/useHealthNotice';
import { useHistory } from '../hooks/useHistory';
import { DeleteRunDialog } from './DeleteRunDialog';
import { HistorySkeleton } from './HistorySkeleton';
import { ReadIndicator } from './ReadIndicator';
import { RunList } from './RunList';

function HealthBanner(): ReactElement | null {
  const notice = useHealthNotice();
  if (!notice) return null;
  return (
    <Banner variant="warning" icon={notice.icon} title={notice.title} action={notice.action} />
  );
}

function EmptyHistory(): ReactElement {
  const notice = useHealthNotice();
  const isCacheLoaded = useHistory((state) => state.isCacheLoaded);
  const isReading = useHistory((state) => state.readStatus === 'reading');

  if (isCacheLoaded && notice) return <EmptyState isWarning {...notice} />;
  if (!isCacheLoaded || isReading) return <HistorySkeleton />;
  return (
    <EmptyState
      icon="run"
      title={'No runs yet.\nStart one from your watch.'}
      message="Each run appears here with the time you spent in your window."
    />
  );
}

export function HistoryScreen(): ReactElement {
  const refreshRuns = useHistory((state) => state.refreshRuns);
  const [runToDelete, setRunToDelete] = useState<RunSummary | null>(null);

  useEffect(() => {
    void refreshRuns();
  }, [refreshRuns]);

  function closeDialog(): void {
    setRunToDelete(null);
  }

  return (
    <Screen
      hasTabBar
      isScrollable={false}
      header={<TabHeader title="History" trailing={<ReadIndicator />} />}
    >
      <RunList
        banner={<HealthBanner />}
        emptyContent={<EmptyHistory />}
        onDeleteRequest={setRunToDelete}
      />
      {runToDelete && (
        <DeleteRunDialog run={runToDelete} onDeleted={closeDialog} onDismiss={closeDialog} />
      )}
    </Screen>
  );
}
