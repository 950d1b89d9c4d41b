import type { ReactElement } from 'react';

import { ScreenHeader, useToast } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const showToast = useToast();

  function handleSaved(): void {
    showToast({ message: 'Profile saved' });
    navigation.goBack();
  }

  return <ProfileForm header={<ScreenHeader title="Edit Profile" />} onSaved={handleSaved} />;
}
