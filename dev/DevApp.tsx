import type { ReactElement } from 'react';

import { AppRoot } from '@/composition/AppRoot';

import { ControlPanel } from './panel/ControlPanel';
import { services } from './session';

export function DevApp(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <ControlPanel />
    </>
  );
}
