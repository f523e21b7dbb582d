import { defineScreenshot, test } from '../support';

defineScreenshot('app-storage-write-failed', {
  route: '/settings',
  options: { storage: 'writeFailure' },
  expectedText: 'Couldn’t save your changes',
});

defineScreenshot('app-unknown-route', { route: '/nowhere', expectedText: 'Page not found' });

test.describe(() => {
  test.use({ expectedError: /Injected onRunPress failure/ });

  defineScreenshot('app-unexpected-error', {
    options: { notifications: 'subscribeFailure' },
    expectedText: 'Something went wrong',
  });
});
