import type { Locality } from '@barsati/domain';
import { memo, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { LocalitySheet } from '../../../../components/search/LocalitySheet';
import { Button, FormTextField, SelectField } from '../../../../components/ui';
import { useFieldProps } from '../../../../hooks/forms';
import { useProfileCityCenter } from '../../../../hooks/searchCriteria';
import type { ListingForm } from '../useListingWizard';
import { PublicAreaPreview } from './PublicAreaPreview';

interface LocationStepProps {
  form: ListingForm;
  onOpenPinPicker: (start: Locality) => void;
}

export const LocationStep = memo(function LocationStep({
  form: { control },
  onOpenPinPicker,
}: LocationStepProps): ReactElement {
  const cityCenter = useProfileCityCenter();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const { lat, lng, locality, city = '' } = useWatch({ control });
  const pinError = useFieldProps(control, 'lat').error;
  const pin =
    lat === undefined || lng === undefined ? null : { name: locality || city, city, lat, lng };

  return (
    <>
      <SelectField
        label="Search for the address"
        icon="search"
        value={pin && (pin.name === city ? city : `${pin.name}, ${city}`)}
        placeholder="Address, locality or landmark"
        error={pinError}
        onPress={() => setIsSearchOpen(true)}
      />
      {pin && <PublicAreaPreview pin={pin} />}
      <Button
        label={pin ? 'Move the pin' : 'Drop a pin on the map'}
        icon="map-outline"
        variant="secondary"
        size="small"
        onPress={() => onOpenPinPicker(pin ?? cityCenter)}
      />
      {pin && (
        <FormTextField
          control={control}
          name="locality"
          label="Locality"
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
        />
      )}
      <FormTextField
        control={control}
        name="address"
        label="Street address (optional)"
        icon="lock-closed-outline"
        placeholder="Flat, building and street"
        hint="Private, until you choose to send it in a chat."
        autoComplete="street-address"
        returnKeyType="done"
      />
      <LocalitySheet
        isOpen={isSearchOpen}
        cityName={city || cityCenter.city}
        onSelect={onOpenPinPicker}
        onClose={() => setIsSearchOpen(false)}
      />
    </>
  );
});
