// Plain values without React Native imports, because the back office shares them.

export const colors = {
  primary: '#5E2750',
  primaryPressed: '#471C3C',
  primaryRaised: '#76476A',
  primaryBorder: '#BFA3B7',
  primarySoft: '#DCC6D6',
  primaryTint: '#F6EEF3',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#E9DAE4',
  background: '#FFFFFF',
  surface: '#F8F4EE',
  skeleton: '#F0EBE5',
  border: '#E7E1DC',
  inputBorder: '#9A9196',
  text: '#2B2429',
  textMuted: '#665E63',
  success: '#1F6B4A',
  successTint: '#E6F2EB',
  warning: '#8A5410',
  warningTint: '#FBF0DC',
  error: '#A8382A',
  errorPressed: '#872C21',
  errorTint: '#FBECE9',
  ochre: '#E3A437',
  cream: '#FBF3E4',
  scrim: 'rgba(43, 36, 41, 0.5)',
  transparent: 'transparent',
};

// Pairs of keys of `colors`.
export const tones = {
  neutral: { background: 'surface', foreground: 'textMuted' },
  primary: { background: 'primaryTint', foreground: 'primary' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
  error: { background: 'errorTint', foreground: 'error' },
  overlay: { background: 'background', foreground: 'text' },
};

export const avatarTints = ['#EBD5B0', '#D3E0D5', '#F6DCCF', '#DCC6D6', '#B9CFDB'];

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
  screen: 20,
};

export const radii = { badge: 6, control: 8, card: 12, sheet: 16, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, hairline: 1, icon: 20, iconStroke: 1.5 };

export const durationsMs = { fast: 150, normal: 250 };

export const opacities = { pressed: 0.6, disabled: 0.4 };
