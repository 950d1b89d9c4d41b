import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon } from './Icon';
import { Text } from './Text';

const FADE_DURATION_MS = 180;
const MIN_CAPTION_WIDTH = 160;

function BrokenPhoto({ className }: { className: string }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label="Photo unavailable"
      className={`items-center justify-center gap-1 bg-fill ${className}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Icon name="image-outline" color="outline" size={26} />
      {width >= MIN_CAPTION_WIDTH && (
        <Text variant="caption" color="muted">
          Photo unavailable
        </Text>
      )}
    </View>
  );
}

interface PhotoProps {
  uri: string | null | undefined;
  /** Omit it for a decorative photo. */
  label?: string;
  /** A smaller, already cached size to show while `uri` loads. */
  placeholderUri?: string;
  /** A photo that failed to load is requested again when this value changes. */
  retryKey?: string;
  contentFit?: 'cover' | 'contain';
  /** Sets the size and radius, such as `aspect-[7/4] rounded-photo`. */
  className?: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function Photo({
  uri,
  label,
  placeholderUri,
  retryKey = '',
  contentFit = 'cover',
  className = '',
  children,
}: PhotoProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const requestKey = `${uri}#${retryKey}`;
  // Holds the key and not a boolean, because FlashList reuses this state for other rows.
  const [failedRequestKey, setFailedRequestKey] = useState<string>();
  const backgroundClass = contentFit === 'cover' ? 'bg-fill' : 'bg-transparent';

  return (
    <View className={`overflow-hidden ${backgroundClass} ${className}`}>
      {uri && requestKey !== failedRequestKey ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          placeholder={placeholderUri ? { uri: placeholderUri } : undefined}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          cachePolicy="memory-disk"
          transition={isMotionReduced ? 0 : FADE_DURATION_MS}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedRequestKey(requestKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <BrokenPhoto
          className={contentFit === 'cover' ? 'absolute inset-0' : 'my-auto aspect-[4/3] w-full'}
        />
      )}
      {children}
    </View>
  );
}
