import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
  align?: 'center';
}

/** A validation message, which VoiceOver announces when it appears or changes. */
export function FieldError({ message, align }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="captionBold" color="errorText" align={align}>
      {message}
    </AppText>
  );
}
