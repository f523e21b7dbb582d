import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('shows "Page not found" for an unknown route', async () => {
  await renderApp({ route: '/unknown' });

  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});
