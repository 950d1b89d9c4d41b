import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const PADDING_CLASSES = { regular: 'p-4', photo: 'p-2', rows: 'px-4 py-2', none: '' };

interface CardProps {
  children: ReactNode;
  /** `photo` frames a photo; `rows` suits a list of MenuRow or SwitchRow. */
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
}

export function Card({ children, padding = 'regular', className = '' }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card bg-surface shadow-card ${PADDING_CLASSES[padding]} ${className}`}
    >
      {children}
    </View>
  );
}
