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
  title: 'Update the iPhone app',
  message: 'Some data is from a newer version. It’s kept until you update.',
};

const UNREADABLE_RECORD_BANNER: BannerProps = {
  variant: 'warning',
  icon: 'alert-outline',
  title: 'Couldn’t read some data',
  message: 'Nothing was deleted. Everything else works as usual.',
};

const INVALID_MESSAGE_BANNER: BannerProps = {
  variant: 'warning',
  icon: 'alert-outline',
  title: 'Couldn’t read data from your watch',
  message: 'Your watch keeps it and will send it again. If this continues, update Holdpace.',
};

/** Returns the most urgent banner. A failed write stays until a retry succeeds. */
export function useAppBanner(): BannerProps | null {
  const { hasFailedWrite, hasNewerRecord, hasUnreadableRecord, retryWrites } = useStorageStatus(
    (status) => status
  );
  const isUpdateRequired = useWatchSync((state) => state.isUpdateRequired);
  const hasInvalidMessage = useWatchSync((state) => state.hasInvalidMessage);
  const [dismissedBanners, setDismissedBanners] = useState<BannerProps[]>([]);

  if (hasFailedWrite) {
    return { ...WRITE_FAILED_BANNER, action: { label: 'Retry', onPress: retryWrites } };
  }

  const warnings: BannerProps[] = [];
  if (isUpdateRequired || hasNewerRecord) warnings.push(UPDATE_REQUIRED_BANNER);
  if (hasUnreadableRecord) warnings.push(UNREADABLE_RECORD_BANNER);
  if (hasInvalidMessage) warnings.push(INVALID_MESSAGE_BANNER);
  const banner = warnings.find((warning) => !dismissedBanners.includes(warning));
  if (!banner) return null;
  const onPress = (): void => setDismissedBanners([...dismissedBanners, banner]);
  return { ...banner, action: { label: 'OK', onPress } };
}
