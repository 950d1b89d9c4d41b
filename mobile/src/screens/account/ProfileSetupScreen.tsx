import type { ReactElement } from 'react';

import { Button, TabHeader } from '../../components/ui';
import { useSignOut } from '../../hooks/session';
import { ProfileForm } from './ProfileForm';

/** The navigator replaces this screen with Home once the profile has a name. */
export function ProfileSetupScreen(): ReactElement {
  const { signOut } = useSignOut();
  const signOutButton = (
    <Button label="Sign out" variant="text" size="small" className="-mr-3.5" onPress={signOut} />
  );
  return (
    <ProfileForm
      header={
        <TabHeader title="Profile Setup" subtitle="Tell people who you are" right={signOutButton} />
      }
    />
  );
}
