import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { formatLimitsMessage } from '@/features/settings';
import { useIsReadOnly } from '@/features/watch-sync';
import { MISSING_VALUE } from '@/shared/format';
import { AGE_LIMITS, getMaxHr, type HeartRateProfile } from '@/shared/model';
import { AppText, Card, FieldError, StepperButton } from '@/shared/ui';
import { SPACING, TEXT_STYLES, useColors } from '@/theme';

import type { AgeDraft } from '../hooks/useAgeDraft';

const FIRST_STEPPED_AGE = 35;

function formatCaption(profile: HeartRateProfile, isAgeInvalid: boolean): string {
  const maxHr = getMaxHr(profile);
  if (isAgeInvalid || maxHr === null) return formatLimitsMessage('age');
  return profile.maxHr === null
    ? `Estimated maximum ${maxHr} bpm`
    : `Using your own maximum, ${maxHr} bpm`;
}

interface AgeCardProps {
  draft: AgeDraft;
  profile: HeartRateProfile;
}

export function AgeCard({ draft, profile }: AgeCardProps): ReactElement {
  const { text, age, isEdited, setText, saveAge } = draft;
  const colors = useColors();
  const isReadOnly = useIsReadOnly();
  const [isFocused, setIsFocused] = useState(false);

  const isInvalid = isEdited && age === null;
  // The first digit of an age is no error while the runner is typing.
  const hasError = isInvalid && (!isFocused || text.length > 1);
  const validBorderColor = isFocused ? colors.primary : colors.divider;

  function stepAge(step: number): void {
    setText(String(age === null ? FIRST_STEPPED_AGE : age + step));
  }

  return (
    <Card style={styles.card}>
      <AppText aria-hidden variant="caption" color="textCaption">
        Your age
      </AppText>
      <View style={styles.row}>
        <StepperButton
          icon="minus"
          label="Decrease age"
          valueText={text}
          isDisabled={isReadOnly || age === AGE_LIMITS.min}
          onStep={() => stepAge(-1)}
          onRelease={saveAge}
        />
        <TextInput
          aria-label="Your age"
          value={text}
          placeholder={isFocused ? undefined : MISSING_VALUE}
          placeholderTextColor={colors.textCaption}
          selectionColor={colors.primary}
          inputMode="numeric"
          returnKeyType="done"
          allowFontScaling={false}
          selectTextOnFocus
          editable={!isReadOnly}
          onChangeText={setText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            saveAge();
          }}
          style={[
            styles.input,
            {
              color: colors.textPrimary,
              borderColor: hasError ? colors.errorText : validBorderColor,
            },
          ]}
        />
        <StepperButton
          icon="plus"
          label="Increase age"
          valueText={text}
          isDisabled={isReadOnly || age === AGE_LIMITS.max}
          onStep={() => stepAge(1)}
          onRelease={saveAge}
        />
      </View>
      {hasError ? (
        <FieldError message={formatLimitsMessage('age')} align="center" />
      ) : (
        <AppText variant="caption" color="textCaption" align="center">
          {formatCaption(profile, isInvalid)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, marginBottom: SPACING.sm },
  input: {
    width: 116,
    padding: 0,
    borderBottomWidth: 2,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.hero.fontFamily,
    fontSize: TEXT_STYLES.hero.fontSize,
  },
});
