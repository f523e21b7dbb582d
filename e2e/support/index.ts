export { expect } from '@playwright/test';

export { defineScreenshot } from './screenshot';
export { openApp, test } from './test';
export { dragElement, endTouch, longPressElement, startTouch } from './touch';
