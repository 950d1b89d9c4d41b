import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  className?: string;
}

/** Includes the 16 pt screen margin. Inside a padded parent, pass `className="-mx-4"`. */
export function ChipRow({ children, className = '' }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className={`shrink-0 grow-0 ${className}`}
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
