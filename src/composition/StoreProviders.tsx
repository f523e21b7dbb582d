import type { ReactElement, ReactNode } from 'react';

import { HistoryContext } from '@/features/history';
import { LiveRunContext } from '@/features/live-run';
import { PreferencesContext, SettingsContext } from '@/features/settings';
import { WatchSyncContext } from '@/features/watch-sync';
import type { Services } from '@/services';
import { ServicesContext } from '@/services/useServices';
import { StorageStatusContext } from '@/shared/storage';

import type { AppStores } from './createAppStores';

interface Props {
  services: Services;
  stores: AppStores;
  children: ReactNode;
}

export function StoreProviders({ services, stores, children }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <StorageStatusContext value={stores.storageStatus}>
        <SettingsContext value={stores.settings}>
          <PreferencesContext value={stores.preferences}>
            <WatchSyncContext value={stores.watchSync}>
              <LiveRunContext value={stores.liveRun}>
                <HistoryContext value={stores.history}>{children}</HistoryContext>
              </LiveRunContext>
            </WatchSyncContext>
          </PreferencesContext>
        </SettingsContext>
      </StorageStatusContext>
    </ServicesContext>
  );
}
