import { useMemo, useState, type ReactElement } from 'react';

import { ProfileDialog, useSettings } from '@/features/settings';
import { formatDuration, MISSING_VALUE } from '@/shared/format';
import type { RunSummary, Samples } from '@/shared/model';
import { AppText, Button, TitledCard } from '@/shared/ui';

import { getZoneTotals } from '../lib/zoneTotals';
import { ZoneBreakdown } from './ZoneBreakdown';

const TITLE = 'Heart-rate zones';

function AgePrompt(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <AppText color="textSecondary">Add your age to see your time in each zone.</AppText>
      <Button label="Add your age" variant="secondary" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <ProfileDialog name="age" onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}

interface ZonesCardProps {
  run: RunSummary;
  samples: Samples | undefined;
}

/** Renders nothing for a run without heart rate. */
export function ZonesCard({ run, samples }: ZonesCardProps): ReactElement | null {
  const currentZoneBounds = useSettings((settings) => settings.zoneBounds);
  const totals = useMemo(
    () => getZoneTotals(run, samples, currentZoneBounds),
    [run, samples, currentZoneBounds]
  );

  if (run.avgHr === undefined) return null;
  const caption = `Average ${Math.round(run.avgHr)} bpm`;
  if (!totals) {
    return (
      <TitledCard title={TITLE} caption={caption}>
        {samples ? (
          <AgePrompt />
        ) : (
          <AppText color="textSecondary">This run was recorded before you set up zones.</AppText>
        )}
      </TitledCard>
    );
  }
  if (!samples && run.avgHrByZone) {
    const values = run.avgHrByZone.map((bpm) =>
      bpm === null ? MISSING_VALUE : `${Math.round(bpm)} bpm`
    );
    return (
      <TitledCard title="Average heart rate by zone">
        <ZoneBreakdown totals={totals} values={values} />
      </TitledCard>
    );
  }
  return (
    <TitledCard title={TITLE} caption={caption}>
      <ZoneBreakdown totals={totals} values={totals.zoneSeconds.map(formatDuration)} />
    </TitledCard>
  );
}
