import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

/** At this width, a heart-rate track has 5 points per bpm and the window's center at 150. */
const TRACK_WIDTH = 300;
const FRAME_MS = 17;

export async function moveTouch(x) {
  act(() => getByGestureTestId('drag-track').handlers.onUpdate({ x }));
  await advanceTime(FRAME_MS);
}

/** Drags without releasing, which `fireGestureHandler` cannot do. */
export async function holdTrack({ fromX, toX }) {
  fireEvent(screen.getByTestId('drag-track'), 'layout', {
    nativeEvent: { layout: { width: TRACK_WIDTH } },
  });
  await advanceTime();
  const { handlers } = getByGestureTestId('drag-track');
  act(() => {
    handlers.onBegin({ x: fromX });
    handlers.onStart({ x: fromX + Math.sign(toX - fromX) });
  });
  await moveTouch(toX);
}

async function releaseTrack() {
  act(() => getByGestureTestId('drag-track').handlers.onEnd({}, true));
  await advanceTime();
}

export async function dragTrack(path) {
  await holdTrack(path);
  await releaseTrack();
}
