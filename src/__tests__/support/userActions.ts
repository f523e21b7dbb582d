import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function selectOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}
