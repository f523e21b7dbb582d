import type { ReactElement } from 'react';

import { SegmentedSetting } from './SegmentedSetting';

export function WarmUpSetting(): ReactElement {
  return (
    <SegmentedSetting
      name="warmUpMuteDurationS"
      title="Warm-up"
      description="Start easy: no “Speed up” for this long, or until you first reach your window."
      options={[
        { value: 0, label: 'Off' },
        { value: 300, label: '5 min' },
        { value: 600, label: '10 min' },
      ]}
    />
  );
}
