import type { Profile } from '@barsati/domain';
import { createContext, useState, type ReactElement, type ReactNode } from 'react';

import { useAppSelector } from '../hooks/store';
import { selectProfile } from '../store/slices/session';

export const OwnProfileContext = createContext<Profile | null>(null);

/** Keeps the last profile after a sign-out, for the screens and sheets that are still closing. */
export function OwnProfileProvider({ children }: { children: ReactNode }): ReactElement {
  const profile = useAppSelector(selectProfile);
  const [lastProfile, setLastProfile] = useState(profile);
  if (profile !== null && profile !== lastProfile) setLastProfile(profile);
  return <OwnProfileContext value={lastProfile}>{children}</OwnProfileContext>;
}
