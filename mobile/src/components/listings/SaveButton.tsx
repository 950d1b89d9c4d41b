import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useIsListingSaved, useSetListingSaved } from '../../hooks/savedListings';
import { Icon, PressableArea } from '../ui';

const PULSE_SCALE = 1.35;
const PULSE_TIMING = { duration: 130 };

interface SaveButtonProps {
  listingId: string;
  className?: string;
}

export function SaveButton({ listingId, className = '' }: SaveButtonProps): ReactElement {
  const isSaved = useIsListingSaved(listingId);
  const setListingSaved = useSetListingSaved();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleSaved(): Promise<void> {
    // Reanimated skips this animation under the system's Reduce Motion setting.
    if (!isSaved)
      scale.set(withSequence(withTiming(PULSE_SCALE, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    return setListingSaved({ listingId, isSaved: !isSaved });
  }

  return (
    <PressableArea
      role="button"
      label={isSaved ? 'Remove from Saved' : 'Save listing'}
      aria-selected={isSaved}
      onPress={toggleSaved}
      className={`h-11 w-11 items-center justify-center rounded-full border border-border bg-surface ${className}`}
    >
      <Animated.View style={pulseStyle}>
        <Icon
          name={isSaved ? 'heart' : 'heart-outline'}
          color={isSaved ? 'danger' : 'foreground'}
          size={22}
        />
      </Animated.View>
    </PressableArea>
  );
}
