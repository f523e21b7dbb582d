export { expect } from '@playwright/test';

export { fillSettingsList } from './fillSettingsList';
export { getButton } from './getButton';
export { defineScreenshot } from './screenshot';
export { tapControls } from './tapControls';
export { openApp, test } from './test';
export { dragElement, endTouch, longPressElement, startTouch } from './touch';
