export { expect } from '@playwright/test';

export { getButton } from './getButton';
export { defineScreenshot } from './screenshot';
export { openApp, test } from './test';
export { dragElement, endTouch, longPressElement, startTouch } from './touch';
