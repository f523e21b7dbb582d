import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const route = '/zones';

function typeAge(text: string) {
  fireEvent(screen.getByLabelText('Your age'), 'focus');
  fireEvent.changeText(screen.getByLabelText('Your age'), text);
}

async function enterAge(text: string) {
  typeAge(text);
  fireEvent(screen.getByLabelText('Your age'), 'blur');
  await advanceTime();
}

it('acceptance check 8: age 40 gives Z3 126–144 bpm', async () => {
  await renderApp({ route });

  typeAge('40');

  expect(screen.getByRole('button', { name: /^Z3/ })).toHaveTextContent(/126–144 bpm/);
});

describe('a typed age', () => {
  it.each([' 40', '40 ', '040', '４０'])('is read from "%s"', async (text) => {
    const { watch } = await renderApp({ route });

    await enterAge(text);

    expect(watch.getSettings()).toMatchObject({ age: 40 });
  });

  it.each(['40.5', '9', '101', 'abc', ''])('is refused for "%s"', async (text) => {
    const { watch } = await renderApp({ route, settings: { age: 30 } });

    await enterAge(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 10 to 100');
    expect(watch.getSettings()).toMatchObject({ age: 30 });
  });

  it('is no error after its first digit', async () => {
    await renderApp({ route });

    typeAge('4');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not store the valid prefix of an invalid age', async () => {
    const { watch } = await renderApp({ route, settings: { age: 30 } });
    typeAge('10');

    await enterAge('105');

    expect(watch.getSettings()).toMatchObject({ age: 30 });
  });

  it('is stored when the screen closes with the keyboard open', async () => {
    const { watch } = await renderApp({ route });
    typeAge('52');

    await pressButton('Back');

    expect(watch.getSettings()).toMatchObject({ age: 52 });
  });
});

describe('the steppers', () => {
  it('store the next age', async () => {
    const { watch } = await renderApp({ route, settings: { age: 40 } });

    await pressButton('Increase age');

    expect(watch.getSettings()).toMatchObject({ age: 41 });
  });

  it('start from 35 with no age', async () => {
    await renderApp({ route });

    await pressButton('Decrease age');

    expect(screen.getByLabelText('Your age')).toHaveDisplayValue('35');
  });

  it.each([
    [10, 'Decrease age'],
    [100, 'Increase age'],
  ])('stop at %d', async (age, name) => {
    await renderApp({ route, settings: { age } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

it('loads a tapped zone into the Run screen', async () => {
  await renderApp({ route, settings: { age: 40 } });

  await pressButton(/^Z2/);

  expect(screen.getByLabelText('Target 108–126 bpm')).toBeOnTheScreen();
});

it('asks for the age when there is none', async () => {
  await renderApp({ route });

  expect(screen.getByText('Enter your age to see your zones')).toBeOnTheScreen();
});

it('uses heart-rate reserve: maximum 190 and resting 50 give Z2 134–148 bpm', async () => {
  await renderApp({ route, settings: { maxHr: 190, restingHr: 50 } });

  expect(screen.getByRole('button', { name: /^Z2/ })).toHaveTextContent(/134–148 bpm/);
});

it('lists zones that cannot be applied with no watch', async () => {
  await renderApp({ route, settings: { age: 40 }, connection: 'unpaired' });

  expect(screen.getByText('108–126 bpm')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Z2/ })).toBeNull();
});
