import { defineScreenshot, startTouch, tapControls } from '../support';

const route = '/saved-windows';

defineScreenshot('saved-windows-list', {
  async prepare(page) {
    await tapControls(page, 'Save window');
    await page.getByLabel(/^Name/).fill('Sunday long run with the club by the canal');
    await tapControls(page, 'Save', 'See all');
  },
  expectedText: 'Heart rate · 140–155 bpm',
});

defineScreenshot('saved-windows-empty', {
  route,
  options: { settings: 'default' },
  expectedText: 'No saved windows yet',
});

defineScreenshot('saved-windows-reordering', {
  route,
  prepare: (page) => startTouch(page.getByTestId('drag-handle').first(), { dy: 60 }),
  expectedText: 'Easy run',
});

for (const [name, buttonNames, expectedText] of [
  ['options', [], 'Rename'],
  ['rename', ['Rename'], 'Rename window'],
  ['delete-confirmation', ['Delete'], 'Delete “Tempo”?'],
] as const) {
  defineScreenshot(`saved-windows-${name}`, {
    route,
    prepare: (page) => tapControls(page, 'Options for Tempo', ...buttonNames),
    expectedText,
  });
}
