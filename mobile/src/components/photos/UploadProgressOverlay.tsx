import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Covers a photo while it uploads. `progress` is from 0 to 1. */
export function UploadProgressOverlay({ progress }: { progress: number }): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute inset-0 justify-center bg-scrim px-3.5"
    >
      <View className="h-1.5 overflow-hidden rounded-full bg-outline">
        <View className="h-full rounded-full bg-on-photo" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
