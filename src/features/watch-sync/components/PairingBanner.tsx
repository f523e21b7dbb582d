import type { ReactElement } from 'react';

import { Banner } from '@/shared/ui';

import { useWatchSync } from '../hooks/useWatchSync';

const MESSAGES = {
  unpaired: { title: 'Pair a watch to use cues', message: 'You can look around until then.' },
  appNotInstalled: {
    title: 'Install Holdpace on your watch',
    message: 'In the Watch app on this iPhone, find Holdpace under Available Apps.',
  },
};

/** Renders nothing unless the watch or the watch app is missing. */
export function PairingBanner(): ReactElement | null {
  const pairingStatus = useWatchSync((state) => state.pairingStatus);
  if (pairingStatus === 'paired' || pairingStatus === 'unknown') return null;
  return <Banner variant="warning" icon="watch" {...MESSAGES[pairingStatus]} />;
}
