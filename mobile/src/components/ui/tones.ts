/** The soft background and the content colour of each semantic tone. */
export const TONES = {
  neutral: { backgroundClass: 'bg-fill', color: 'muted' },
  primary: { backgroundClass: 'bg-primary-soft', color: 'primary' },
  success: { backgroundClass: 'bg-success-soft', color: 'success' },
  warning: { backgroundClass: 'bg-warning-soft', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-soft', color: 'danger' },
  surface: { backgroundClass: 'bg-surface', color: 'foreground' },
  scrim: { backgroundClass: 'bg-scrim', color: 'on-photo' },
} as const;

export type Tone = keyof typeof TONES;
