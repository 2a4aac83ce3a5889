export const Palette = {
  header: '#f1544d',
  action: '#c94740',
  // Dark enough for text on the grey page as well as on white.
  link: '#b03832',
  page: '#f2f2f2',
  card: '#ffffff',
  onFill: '#ffffff',
  ink: '#222222',
  muted: '#5f5f5f',
  outline: '#8a8a8a',
  divider: '#e2e2e2',
  pressed: '#e9e9e9',
  disabled: '#dcdcdc',
  pass: '#1b7339',
  fail: '#b3261e',
  failTint: '#fdecea',
  snackbar: '#303036',
  snackbarAction: '#e6be0b',
  scrim: 'rgba(0, 0, 0, 0.5)'
};

export const Space = { xxs: 2, xs: 4, s: 8, m: 12, l: 16 };

export const Size = {
  radius: 8,
  line: 1,
  touch: 44,
  button: 50,
  icon: 24,
  smallIcon: 18,
  largeIcon: 48,
  swatch: 112,
  photo: 160,
  scanButton: 168,
  chart: 156,
  pageWidth: 640,
  dialogWidth: 360,
  tabBar: 56,
  // Clears the tab bar and a footer of two buttons.
  toastOffset: 120
};

export const CARD_SHADOW = '0 1px 3px rgba(0, 0, 0, 0.16)';
export const PRESSED_OPACITY = 0.7;
