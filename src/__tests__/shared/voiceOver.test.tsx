import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Dialog } from '@/shared/ui';

import { renderApp } from '../support/renderApp';
import { pressButton, selectOption } from '../support/userActions';

it('labels a switch with the prop that the native view reads', async () => {
  await renderApp({ route: '/settings' });

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Quiet when stopped');
});

it('announces a banner', async () => {
  const { storage } = await renderApp({ route: '/settings' });
  storage.setWriteFailure(true);

  await selectOption('Relaxed');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Couldn’t save your changes'
  );
});

it('gives a stepper the value after its step', async () => {
  await renderApp();

  await pressButton('Increase High');

  expect(screen.getByLabelText('Increase High')).toHaveAccessibilityValue({ text: '151' });
});

it.each([
  [false, 1],
  [true, 0],
])('with isBusy %s, the escape gesture dismisses a dialog %d times', (isBusy, expectedCount) => {
  const onDismiss = jest.fn();
  const confirmAction = { label: 'Delete', isBusy, onPress: jest.fn() };
  render(<Dialog title="Delete?" confirmAction={confirmAction} onDismiss={onDismiss} />);

  fireEvent(screen.getByText('Delete?'), 'accessibilityEscape');

  expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
});
