// React Native's Jest preset reports a font scale of 2.
import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

it('lays out four segments in two rows', async () => {
  await renderApp({ route: '/interval-plans/new' });

  await pressButton('Add step');

  expect(screen.getByRole('radio', { name: 'Cool-down' })).toHaveStyle({ width: '50%' });
});

it('limits a title to the scale at which the sync badge fits beside it', async () => {
  await renderApp({ route: '/settings' });

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveProp(
    'maxFontSizeMultiplier',
    1.15
  );
});
