import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FailureReason } from '../../../../api/failure';
import { UploadProgressOverlay } from '../../../../components/photos/UploadProgressOverlay';
import { Icon, Photo, PressableArea, Tag, Text } from '../../../../components/ui';
import { usePhotoPreviewUri, usePhotoUpload } from '../../../../hooks/photos';

const PERMANENT_REASONS: FailureReason[] = ['photo_missing', 'photo_invalid', 'photo_too_large'];

interface PhotoTileProps {
  photoKey: string;
  index: number;
  onOpenMenu: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function PhotoTile({
  photoKey,
  index,
  onOpenMenu,
  onRetry,
  onRemove,
}: PhotoTileProps): ReactElement {
  const uri = usePhotoPreviewUri(photoKey);
  const upload = usePhotoUpload(photoKey);
  const hasFailed = upload?.status === 'failed';
  const canRetry = hasFailed && !PERMANENT_REASONS.includes(upload.failure.reason);
  const failureText = canRetry ? 'Upload failed, tap to retry' : 'Replace this photo';
  const label = index === 0 ? 'Photo 1, cover' : `Photo ${index + 1}`;

  return (
    <>
      <PressableArea
        role="button"
        label={hasFailed ? `${label}: ${failureText}` : label}
        onPress={canRetry ? onRetry : onOpenMenu}
        className="flex-1"
      >
        <Photo uri={uri} className="flex-1 rounded-button">
          {upload?.status === 'uploading' && <UploadProgressOverlay progress={upload.progress} />}
          {index === 0 && !hasFailed && (
            <Tag tone="surface" label="Cover" className="absolute bottom-1.5 left-1.5" />
          )}
          {hasFailed && (
            <View className="absolute inset-0 items-center justify-center gap-1 bg-danger-scrim px-1 pt-3">
              <Icon name={canRetry ? 'refresh' : 'alert-circle-outline'} color="on-photo" />
              <Text
                variant="micro"
                color="on-photo"
                maxFontSizeMultiplier={1.2}
                className="max-w-[92px] text-center"
              >
                {failureText}
              </Text>
            </View>
          )}
        </Photo>
      </PressableArea>
      <PressableArea
        role="button"
        label={`Remove photo ${index + 1}`}
        onPress={onRemove}
        className="absolute right-0 top-0 items-end p-1.5"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
          <Icon name="close" size={15} />
        </View>
      </PressableArea>
    </>
  );
}
