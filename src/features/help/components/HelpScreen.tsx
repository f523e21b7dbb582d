import { Fragment, type ReactElement } from 'react';

import { BackHeader, Icon, ListCard, ListRow, Screen, SectionLabel } from '@/shared/ui';

import { STEP_CHANGE_CUE, WINDOW_CUES } from '../lib/cueDescriptions';
import { HELP_SECTIONS } from '../lib/helpSections';
import { CueList } from './CueList';

export function HelpScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Help" />}>
      <SectionLabel>What the taps mean</SectionLabel>
      <CueList cues={[...WINDOW_CUES, STEP_CHANGE_CUE]} hasMeanings />

      {HELP_SECTIONS.map(({ title, tips }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <ListCard>
            {tips.map((tip) => (
              <ListRow
                key={tip.title}
                title={tip.title}
                titleVariant="bodyBold"
                subtitle={tip.text}
                leading={<Icon name={tip.icon} color="primary" size={24} />}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}
