import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors } from '../../theme';

interface GradientProps {
  children?: ReactNode;
  className?: string;
}

/** A view with the brand gradient as its background. Its content uses `on-gradient`. */
export function Gradient({ children, className = '' }: GradientProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className={`overflow-hidden ${className}`}>
      <LinearGradient
        colors={[colors['gradient-start'], colors['gradient-end']]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
