import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/theme';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        // On iOS, Switch aligns itself to the top of its parent, and ignores `aria-label`.
        <View>
          <Switch
            accessibilityLabel={title}
            value={isOn}
            disabled={isDisabled}
            trackColor={{ true: colors.inRangeMark, false: colors.fill }}
            onValueChange={onChange}
          />
        </View>
      }
    />
  );
}
