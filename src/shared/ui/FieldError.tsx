import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

interface FieldErrorProps {
  message: string;
  align?: 'center';
}

/** A validation message, which VoiceOver announces when it appears or changes. */
export function FieldError({ message, align }: FieldErrorProps): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="captionBold" color="errorText" align={align}>
      {message}
    </AppText>
  );
}
