import { selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, useColors } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

interface StepperButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  /** The current value, which VoiceOver reads with the label. */
  valueText: string;
  isDisabled?: boolean;
  /** Called once for a tap, and repeatedly while the button is held. */
  onStep: () => void;
  /** Called once a tap or a hold is over, after the render that follows its last step. */
  onRelease?: () => void;
}

export function StepperButton({
  icon,
  label,
  valueText,
  isDisabled = false,
  onStep,
  onRelease,
}: StepperButtonProps): ReactElement {
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const [releaseCount, setReleaseCount] = useState(0);

  function applyStep(): void {
    // The repeat timer can fire between the render that disables the button and its effects.
    if (isDisabled) return;
    void selectionAsync();
    onStep();
  }

  function endPress(): void {
    setIsHeld(false);
    setReleaseCount((count) => count + 1);
  }

  // A button that a step disables gets no onPressOut.
  if (isHeld && isDisabled) endPress();

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld) return;
    repeatStep();
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  const notifyRelease = useEffectEvent(() => onRelease?.());
  useEffect(() => {
    if (releaseCount > 0) notifyRelease();
  }, [releaseCount]);

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        applyStep();
        endPress();
      }}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => {
        if (isHeld) endPress();
      }}
      style={[styles.button, { backgroundColor: colors.fill }]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
});
