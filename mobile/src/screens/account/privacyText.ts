import { REPORTED_MESSAGE_COUNT } from '@barsati/domain';

import type { InfoSection } from './InfoCard';

/** PURGE_DELAY_DAYS plus a margin for the daily job. */
const PURGE_DEADLINE_DAYS = 30;

const RETAINED_RECORDS: InfoSection['items'][number] = {
  icon: 'shield-checkmark-outline',
  label: 'Safety records',
  description: `We keep a record of each report, without your words. A scrambled form of your phone number or email stays for up to ${PURGE_DEADLINE_DAYS} days, and longer if you are suspended or a report on you is open.`,
};

export const PRIVACY_SECTIONS: InfoSection[] = [
  {
    title: 'What we collect',
    items: [
      {
        icon: 'key-outline',
        label: 'Your phone number or email',
        description:
          'To send your sign-in code. We count code requests by contact and IP address, both scrambled, to stop abuse.',
      },
      {
        icon: 'create-outline',
        label: 'What you add',
        description:
          'Your profile, posts, messages, visits, reports, blocks, and saved places and searches.',
      },
      {
        icon: 'images-outline',
        label: 'Photos you choose',
        description: 'We remove the location that a camera stores in them.',
      },
      {
        icon: 'location-outline',
        label: 'Location, when you ask',
        description:
          'To search near you or place a pin, never in the background. We keep it only as part of a post or a saved search.',
      },
      {
        icon: 'notifications-outline',
        label: 'What notifications need',
        description:
          "Your phone's notification address, if you allow them, and which chat you have open.",
      },
    ],
  },
  {
    title: 'Who sees it',
    items: [
      {
        icon: 'lock-closed-outline',
        label: 'No other user',
        description:
          "Your phone number or email, your profile's budget, what you save, and your listing's exact address, unless you send it in a chat.",
      },
      {
        icon: 'people-outline',
        label: 'People signed in to Barsati',
        description:
          'Your profile, when you joined, whether you confirmed a phone or an email, and your posts. A post shows only its rough area.',
      },
      {
        icon: 'link-outline',
        label: 'Anyone with a link',
        description:
          "A shared listing's title, cover photo, rent, extra charges and locality. Any photo opens for someone who has its link.",
      },
      {
        icon: 'chatbubbles-outline',
        label: 'The person you chat with',
        description:
          'Your messages and visits, and whether you have read theirs. Chats are stored on our servers and are not end-to-end encrypted.',
      },
      {
        icon: 'flag-outline',
        label: 'Moderators',
        description: `Hidden posts, and reports with a copy of the reported text. A report from a chat includes its last ${REPORTED_MESSAGE_COUNT} messages.`,
      },
      {
        icon: 'server-outline',
        label: 'Services that run Barsati',
        description:
          'Google Firebase stores the data. Google and Apple provide maps and deliver notifications, with a preview of the message. An SMS or email provider sends your code.',
      },
    ],
  },
  {
    title: 'How to delete it',
    items: [
      {
        icon: 'trash-outline',
        label: 'Open Me, then Delete account',
        description: `Your profile and photos are removed and your posts are hidden at once. The rest is erased within ${PURGE_DEADLINE_DAYS} days.`,
      },
      RETAINED_RECORDS,
    ],
  },
];

export const DELETION_SECTIONS: InfoSection[] = [
  {
    title: 'Right away',
    tone: 'danger',
    items: [
      {
        icon: 'person-outline',
        label: 'Your profile and photos go',
        description:
          'So does your phone number or email. People you chatted with see "Deleted user" and can no longer reply.',
      },
      {
        icon: 'home-outline',
        label: 'Your posts leave Barsati',
        description: 'Listings and requirements are hidden, and planned visits are cancelled.',
      },
      {
        icon: 'phone-portrait-outline',
        label: 'This phone is signed out',
        description: 'Your drafts, unsent messages and stored chats are cleared from it.',
      },
    ],
  },
  {
    title: `Within ${PURGE_DEADLINE_DAYS} days`,
    tone: 'warning',
    items: [
      {
        icon: 'time-outline',
        label: 'The rest is erased',
        description:
          'Your hidden posts, the messages you sent, your blocks, and your saved places and searches.',
      },
    ],
  },
  {
    title: 'What stays',
    tone: 'neutral',
    items: [
      {
        icon: 'chatbubbles-outline',
        label: "Other people's messages",
        description: 'People you chatted with keep the messages that they sent to you.',
      },
      RETAINED_RECORDS,
    ],
  },
];
