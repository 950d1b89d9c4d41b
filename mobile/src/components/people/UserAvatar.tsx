import type { Profile } from '@barsati/domain';
import { memo, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { Avatar } from '../ui';

interface UserAvatarProps {
  /** Undefined shows a neutral placeholder. */
  profile: Pick<Profile, 'name' | 'photoKey'> | undefined;
  size?: number;
  className?: string;
}

export const UserAvatar = memo(function UserAvatar({
  profile,
  ...avatarProps
}: UserAvatarProps): ReactElement {
  const { getUrl } = useServices().backend.photos;
  const uri = profile?.photoKey ? getUrl(profile.photoKey, 'thumbnail') : null;
  return <Avatar name={profile?.name ?? ''} uri={uri} {...avatarProps} />;
});
