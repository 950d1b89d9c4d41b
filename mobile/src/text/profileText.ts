import type { Profile } from '@barsati/domain';

export const CONFIRMED_CONTACT_LABELS: Record<Profile['contactType'], string> = {
  phone: 'Phone confirmed',
  email: 'Email confirmed',
};
