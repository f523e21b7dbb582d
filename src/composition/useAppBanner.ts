import { useState } from 'react';

import { useWatchSync } from '@/features/watch-sync';
import { useStorageStatus } from '@/shared/storage';
import type { BannerProps } from '@/shared/ui';

const WRITE_FAILED_BANNER: BannerProps = {
  variant: 'error',
  icon: 'alert-circle-outline',
  title: 'Couldn’t save your changes',
  message: 'Your iPhone may be out of storage.',
};

const UPDATE_REQUIRED_BANNER: BannerProps = {
  variant: 'warning',
  icon: 'update',
  title: 'Update Holdpace on this iPhone',
  message: 'Some data is from a newer version. It’s kept until you update.',
};

const UNREADABLE_RECORD_BANNER: BannerProps = {
  variant: 'warning',
  icon: 'alert-outline',
  title: 'Some saved data couldn’t be read',
  message: 'Nothing was deleted. Everything else works as usual.',
};

/** Returns the most urgent banner. A failed write stays until a retry succeeds. */
export function useAppBanner(): BannerProps | null {
  const { hasFailedWrite, hasNewerRecord, hasUnreadableRecord, retryWrites } = useStorageStatus(
    (status) => status
  );
  const isUpdateRequired = useWatchSync((state) => state.isUpdateRequired);
  const [dismissedBanner, setDismissedBanner] = useState<BannerProps | null>(null);

  function makeDismissible(banner: BannerProps): BannerProps | null {
    if (banner === dismissedBanner) return null;
    return { ...banner, action: { label: 'OK', onPress: () => setDismissedBanner(banner) } };
  }

  if (hasFailedWrite) {
    return { ...WRITE_FAILED_BANNER, action: { label: 'Retry', onPress: retryWrites } };
  }
  if (isUpdateRequired || hasNewerRecord) return makeDismissible(UPDATE_REQUIRED_BANNER);
  if (hasUnreadableRecord) return makeDismissible(UNREADABLE_RECORD_BANNER);
  return null;
}
