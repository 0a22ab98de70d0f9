export const IDENTIFIER_STYLES = {
  email: { icon: 'mail-outline', accent: 'accentBlue' },
  phone: { icon: 'call-outline', accent: 'accentLime' },
} as const;
