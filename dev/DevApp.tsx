import './switch.css';

import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppRoot } from '@/composition/AppRoot';

import { ControlPanel } from './panel/ControlPanel';
import { services } from './session';

// react-native-web has no `openSettings`.
Linking.openSettings = async () => alert('On an iPhone, this opens the Settings app.');

export function DevApp(): ReactElement {
  return (
    <>
      <AppRoot services={services} />
      <ControlPanel />
    </>
  );
}
