const LOCALE_TAGS = [
  'en-US',
  'en-GB',
  'de-DE',
  'de-CH',
  'fr-FR',
  'fr-CA',
  'es-ES',
  'es-MX',
  'it-IT',
  'pt-PT',
  'pt-BR',
  'fi-FI',
];

const localeNames = new Intl.DisplayNames('en', {
  type: 'language',
  languageDisplay: 'standard',
  style: 'short',
});

export const LOCALE_OPTIONS = [
  { value: null, label: 'Same as browser' },
  ...LOCALE_TAGS.map(tag => ({ value: tag, label: localeNames.of(tag) ?? tag })),
];

export const FONT_SCALE_OPTIONS = [100, 115, 130, 150, 175, 200].map(percentage => ({
  value: percentage / 100,
  label: `${percentage}%`,
}));

export const SAMPLE_DAY_COUNT_OPTIONS = [
  { value: 7, label: '1 week' },
  { value: 30, label: '1 month' },
  { value: 90, label: '3 months' },
  { value: 365, label: '1 year' },
  { value: 3650, label: '10 years' },
];

export const PHOTO_PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Allowed' },
  { value: 'denied', label: 'Denied' },
] as const;

export const SHARE_OUTCOME_OPTIONS = [
  { value: 'shared', label: 'Downloads the file' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'unconfirmed', label: 'Reports no result' },
] as const;

export const DISK_OPTIONS = [
  { value: false, label: 'Has free space' },
  { value: true, label: 'Full: saving fails' },
];

export const DIARY_FILE_OPTIONS = [
  { value: false, label: 'Intact' },
  { value: true, label: 'Damaged' },
];

export const ENTITLEMENT_OPTIONS = [
  { value: 'none', label: 'Free' },
  { value: 'annual', label: 'Plus, annual' },
  { value: 'lifetime', label: 'Plus, lifetime' },
] as const;

export const PURCHASE_BEHAVIOR_OPTIONS = [
  { value: 'success', label: 'Succeeds' },
  { value: 'slow', label: 'Succeeds slowly' },
  { value: 'offline', label: 'Is offline' },
  { value: 'refused', label: 'Is refused' },
  { value: 'cancelled', label: 'Is cancelled' },
] as const;
