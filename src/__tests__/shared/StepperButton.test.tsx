import { render, screen, userEvent, fireEvent, act } from '@testing-library/react-native';
import { useState } from 'react';

import { StepperButton } from '@/shared/ui';

jest.useFakeTimers();

function Counter({ max = Infinity, onCommit }) {
  const [count, setCount] = useState(0);
  return (
    <StepperButton
      icon="plus"
      label="Increase"
      isDisabled={count >= max}
      onStep={() => setCount(count + 1)}
      onRelease={() => onCommit(count)}
    />
  );
}

async function holdButton(repeatCount) {
  fireEvent(await screen.findByLabelText('Increase'), 'longPress');
  for (let index = 0; index < repeatCount; index++) act(() => jest.advanceTimersByTime(90));
}

it('commits one step for a tap', async () => {
  const onCommit = jest.fn();
  render(<Counter onCommit={onCommit} />);

  await userEvent.press(await screen.findByLabelText('Increase'));

  expect(onCommit.mock.calls).toEqual([[1]]);
});

it('commits the steps of a hold once, on release', async () => {
  const onCommit = jest.fn();
  render(<Counter onCommit={onCommit} />);

  await holdButton(4);
  fireEvent(screen.getByLabelText('Increase'), 'pressOut');

  expect(onCommit.mock.calls).toEqual([[5]]);
});

it('ends a hold when a step disables the button', async () => {
  const onCommit = jest.fn();
  render(<Counter max={3} onCommit={onCommit} />);

  await holdButton(10);

  expect(onCommit.mock.calls).toEqual([[3]]);
});
