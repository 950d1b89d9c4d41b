import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldProps {
  label?: string;
  /** Shown at the end of the label's row. */
  right?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
  className?: string;
}

/** The label, hint and error around a form control. */
export function Field({
  label,
  right,
  hint,
  error,
  children,
  className = '',
}: FieldProps): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      {label !== undefined && (
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {right}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
