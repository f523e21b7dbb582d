import { useState, type ReactElement } from 'react';

import { useIsReadOnly } from '@/features/watch-sync';
import { AppText, ListRow } from '@/shared/ui';

import { useSettings } from '../hooks/useSettings';
import { formatProfileValue, PROFILE_FIELDS, type ProfileFieldName } from '../lib/profileFields';
import { ProfileDialog } from './ProfileDialog';

/** Shows the age, maximum heart rate or resting heart rate, and opens a dialog to edit it. */
export function ProfileRow({ name }: { name: ProfileFieldName }): ReactElement {
  const valueLabel = useSettings((settings) => formatProfileValue(settings, name));
  const isReadOnly = useIsReadOnly();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        title={PROFILE_FIELDS[name].title}
        trailing={<AppText color="textSecondary">{valueLabel}</AppText>}
        onPress={isReadOnly ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <ProfileDialog name={name} onDismiss={() => setIsEditing(false)} />}
    </>
  );
}
