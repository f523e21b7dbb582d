import type { ReactElement } from 'react';

import { Banner } from '@/shared/ui';

const BANNERS = {
  indoorPaceWindow: {
    icon: 'map-marker-off-outline',
    title: 'Pace needs GPS',
    message: 'Choose Heart rate to run indoors, or switch to Outdoor.',
  },
  indoorPaceStep: {
    icon: 'map-marker-off-outline',
    title: 'Pace needs GPS',
    message: 'Change the pace steps to heart rate to run indoors, or switch to Outdoor.',
  },
  timedOut: {
    icon: 'watch',
    title: 'Open the app on your watch',
    message: 'It didn’t answer. Keep it unlocked and nearby, then start again.',
  },
  health: {
    icon: 'heart-off-outline',
    title: 'Allow health access on your watch',
    message: 'Open Holdpace on your watch and allow Heart Rate and Workouts.',
  },
  location: {
    icon: 'map-marker-off-outline',
    title: 'Allow location on your watch',
    message: 'Pace needs it. Open Holdpace on your watch, or run by heart rate.',
  },
} as const;

export type StartProblem = keyof typeof BANNERS;

export function StartProblemBanner({ problem }: { problem: StartProblem }): ReactElement {
  return <Banner variant="warning" {...BANNERS[problem]} />;
}
