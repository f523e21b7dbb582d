import { useCallback, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText, Icon, Touchable } from '@/shared/ui';
import { SPACING, useColors } from '@/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeToDeleteProps {
  label: string;
  onPress: () => void;
  onSwipeStart: (row: SwipeableMethods | null) => void;
  /** Called by the button behind the row, by a long press, and by the accessibility action. */
  onDeleteRequest: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeToDelete(props: SwipeToDeleteProps): ReactElement {
  const { label, onPress, onSwipeStart, onDeleteRequest, style, children } = props;
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  const startSwipe = useCallback(() => {
    setIsSwiped(true);
    onSwipeStart(swipeableRef.current);
  }, [onSwipeStart]);
  const endSwipe = useCallback(() => setIsSwiped(false), []);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDeleteRequest();
  }

  function renderDeleteAction(): ReactElement {
    return (
      <View style={[styles.action, { backgroundColor: colors.destructive }]}>
        {isSwiped && (
          <Touchable aria-label="Delete run" onPress={requestDeletion} style={styles.button}>
            <Icon name="trash-can-outline" color="textOnColor" size={22} />
            <AppText variant="captionBold" color="textOnColor">
              Delete
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={endSwipe}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {/* A press on a swiped row only closes it, which ReanimatedSwipeable does. */}
      <Touchable
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={requestDeletion}
        onPress={isSwiped ? undefined : onPress}
        onLongPress={isSwiped ? undefined : requestDeletion}
        style={style}
      >
        {children}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: 84 },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
});
