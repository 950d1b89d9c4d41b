import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../components/people/UserAvatar';
import { PickerFailureBanner } from '../../components/photos/PickerFailureBanner';
import { UploadProgressOverlay } from '../../components/photos/UploadProgressOverlay';
import { FailureBanner } from '../../components/states/FailureBanner';
import { Button, MenuRow, Sheet, Text, useToast } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { usePhotoPicker, useSetProfilePhotoMutation } from '../../hooks/photos';
import { useOwnProfile } from '../../hooks/session';
import type { PhotoSource } from '../../services/photos/photoService';
import type { PhotoUpload } from '../../services/photos/uploadPhotos';

/** Saves each change at once, independently of the form around it. */
export function ProfilePhotoField({ name }: { name: string }): ReactElement {
  const { photoKey } = useOwnProfile();
  const isOffline = useIsOffline();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [upload, setUpload] = useState<PhotoUpload>();
  const [setProfilePhoto, { isLoading, error, originalArgs }] = useSetProfilePhotoMutation();

  async function savePhoto(newPhotoKey: string | null): Promise<void> {
    const result = await setProfilePhoto({ photoKey: newPhotoKey, onUploadChange: setUpload });
    if (result.error) return;
    if (newPhotoKey !== null) return showToast({ message: 'Photo saved' });
    showToast({
      message: 'Photo removed',
      action: { label: 'Undo', onPress: () => savePhoto(photoKey) },
    });
  }

  const picker = usePhotoPicker({ pickerId: 'profile', maxCount: 1, onPhotoAdded: savePhoto });

  function pickPhoto(source: PhotoSource): void {
    setIsMenuOpen(false);
    picker.pickPhotos(source);
  }

  function removePhoto(): void {
    setIsMenuOpen(false);
    void savePhoto(null);
  }

  return (
    <View className="gap-3 pt-3">
      <View className="flex-row items-center gap-4">
        <View className="overflow-hidden rounded-full">
          <UserAvatar profile={{ name, photoKey }} size={80} />
          {upload?.status === 'uploading' && <UploadProgressOverlay progress={upload.progress} />}
        </View>
        <View className="flex-1 items-start gap-1.5">
          <Button
            label={photoKey === null ? 'Add photo' : 'Change photo'}
            icon="camera-outline"
            variant="secondary"
            size="small"
            isBusy={isLoading || picker.importingCount > 0}
            isDisabled={isOffline}
            onPress={() => setIsMenuOpen(true)}
          />
          <Text variant="caption" color="muted">
            {isOffline
              ? 'Connect to change your photo.'
              : 'Optional. Shown on your posts and chats.'}
          </Text>
        </View>
      </View>
      <PickerFailureBanner failure={picker.failure} />
      {originalArgs && (
        <FailureBanner
          error={error}
          action={{ label: 'Try again', onPress: () => savePhoto(originalArgs.photoKey) }}
        />
      )}
      <Sheet isOpen={isMenuOpen} title="Profile photo" onClose={() => setIsMenuOpen(false)}>
        <View>
          <MenuRow
            icon="camera-outline"
            label="Take a photo"
            hasChevron={false}
            onPress={() => pickPhoto('camera')}
          />
          <MenuRow
            icon="images-outline"
            label="Choose from gallery"
            hasChevron={false}
            onPress={() => pickPhoto('gallery')}
          />
          {photoKey !== null && (
            <MenuRow
              icon="trash-outline"
              label="Remove photo"
              tone="danger"
              hasChevron={false}
              onPress={removePhoto}
            />
          )}
        </View>
      </Sheet>
    </View>
  );
}
