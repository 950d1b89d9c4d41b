import { MAX_LISTING_PHOTOS } from '@barsati/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PickerFailureBanner } from '../../../../components/photos/PickerFailureBanner';
import { Field, Icon, PressableArea, Text } from '../../../../components/ui';
import type { ListingSubmission } from '../../../../hooks/listingSubmission';
import { useFieldProps } from '../../../../hooks/forms';
import type { PhotoPicker } from '../../../../hooks/photos';
import { useThemeColors } from '../../../../theme';
import type { ListingForm } from '../useListingWizard';
import { PhotoMenuSheet } from './PhotoMenuSheet';
import { PhotoTile } from './PhotoTile';

const SOURCE_BUTTONS = [
  { source: 'camera', label: 'Camera', icon: 'camera-outline' },
  { source: 'gallery', label: 'Gallery', icon: 'images-outline' },
] as const;

function GridCell({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="w-[33.3%] p-1">
      <View className="aspect-square">{children}</View>
    </View>
  );
}

export interface PhotosFieldProps {
  form: ListingForm;
  picker: PhotoPicker;
  submission: ListingSubmission;
}

export function PhotosField({ form, picker, submission }: PhotosFieldProps): ReactElement {
  const { value: photoKeys, onChange, error } = useFieldProps(form.control, 'photos');
  const colors = useThemeColors();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const canAddPhotos = photoKeys.length + picker.importingCount < MAX_LISTING_PHOTOS;

  function removePhoto(removedKey: string): void {
    onChange(photoKeys.filter((photoKey) => photoKey !== removedKey));
    submission.clearSubmission();
  }

  return (
    <Field
      error={error}
      hint={photoKeys.length > 1 ? 'Tap a photo to make it the cover or move it.' : undefined}
    >
      <View className="-m-1 flex-row flex-wrap">
        {photoKeys.map((photoKey, index) => (
          <GridCell key={photoKey}>
            <PhotoTile
              photoKey={photoKey}
              index={index}
              onOpenMenu={() => setSelectedKey(photoKey)}
              onRetry={() => submission.retryUpload(photoKey)}
              onRemove={() => removePhoto(photoKey)}
            />
          </GridCell>
        ))}
        {Array.from({ length: picker.importingCount }, (_, index) => (
          <GridCell key={index}>
            <View
              accessible
              role="progressbar"
              aria-label="Preparing photo"
              className="flex-1 items-center justify-center rounded-button bg-fill"
            >
              <ActivityIndicator aria-hidden color={colors.primary} />
            </View>
          </GridCell>
        ))}
        {canAddPhotos &&
          SOURCE_BUTTONS.map(({ source, label, icon }) => (
            <View key={source} className="w-[33.3%] grow p-1">
              <PressableArea
                role="button"
                label={label}
                onPress={() => picker.pickPhotos(source)}
                className="min-h-[84px] grow items-center justify-center gap-1 rounded-button bg-primary-soft"
              >
                <Icon name={icon} color="primary" size={26} />
                <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.5}>
                  {label}
                </Text>
              </PressableArea>
            </View>
          ))}
      </View>
      <PickerFailureBanner failure={picker.failure} />
      <PhotoMenuSheet
        photoKeys={photoKeys}
        selectedKey={selectedKey}
        onChange={onChange}
        onRemove={removePhoto}
        onClose={() => setSelectedKey(null)}
      />
    </Field>
  );
}
