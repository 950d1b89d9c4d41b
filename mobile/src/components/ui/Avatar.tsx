import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';

import { useThemeColors } from '../../theme';
import { getInitials } from './getInitials';
import { Icon } from './Icon';

const TINTS = ['indigo', 'peach', 'pink', 'teal', 'amber', 'sky'] as const;

function getTint(name: string): (typeof TINTS)[number] {
  const hash = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1009,
    0,
  );
  return TINTS[hash % TINTS.length] ?? TINTS[0];
}

interface AvatarProps {
  /** An empty name, as for a deleted user, shows a person icon. */
  name: string;
  uri?: string | null;
  size?: number;
  className?: string;
}

/** Decorative. The initials stay visible while the photo loads, and when it fails. */
export function Avatar({ name, uri, size = 44, className = '' }: AvatarProps): ReactElement {
  const colors = useThemeColors();
  const initials = getInitials(name);
  const tint = getTint(name);
  const backgroundColor = initials ? colors[`avatar-${tint}`] : colors.fill;

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${className}`}
      style={{ width: size, height: size, backgroundColor }}
    >
      {initials ? (
        <NativeText
          allowFontScaling={false}
          className="font-bold"
          style={{ color: colors[`on-avatar-${tint}`], fontSize: size * 0.35 }}
        >
          {initials}
        </NativeText>
      ) : (
        <Icon name="person" color="outline" size={size / 2} />
      )}
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
