const SHARED_COLORS = {
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E9E2FF',
  glass: 'rgba(255, 255, 255, 0.16)',
  glassBorder: 'rgba(255, 255, 255, 0.26)',
  logoAccent: '#FF8FA8',
  onButton: '#FFFFFF',
  dangerButton: '#C2184A',
  chart: {
    unpaid: '#F0436E',
    billable: '#10B981',
    included: '#3B82F6',
    goodwill: '#B45CF0',
    awaiting: '#F5A524',
    internal: '#98A2B3',
  },
};

/** A tone is a text color and the tint behind it. Status tones reuse the classes' pairs. */
function addStatusTones(tones) {
  return {
    ...tones,
    danger: tones.unpaid,
    success: tones.billable,
    info: tones.included,
    warning: tones.awaiting,
    neutral: tones.internal,
  };
}

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F6F4FF',
  card: '#FFFFFF',
  divider: '#E6E2F8',
  text: '#17133A',
  secondary: '#5E5A78',
  primary: '#4B2BE0',
  danger: '#C2184A',
  button: '#4B2BE0',
  outline: '#8F88B3',
  pressed: 'rgba(75, 43, 224, 0.12)',
  backdrop: 'rgba(23, 19, 58, 0.55)',
  cardShadow: '0 4px 12px rgba(75, 43, 224, 0.07)',
  gradient: ['#3023C9', '#7200E8'],
  glows: ['rgba(160, 110, 255, 0.26)', 'rgba(80, 90, 255, 0.22)'],
  tones: addStatusTones({
    primary: { text: '#4B2BE0', tint: '#ECE7FF' },
    unpaid: { text: '#C2184A', tint: '#FFE6EC' },
    billable: { text: '#047552', tint: '#DCF6EA' },
    included: { text: '#1D5BD0', tint: '#E2EDFF' },
    goodwill: { text: '#8A2BC2', tint: '#F5E6FF' },
    awaiting: { text: '#935400', tint: '#FFF0D4' },
    internal: { text: '#525C6E', tint: '#EAECF2' },
  }),
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0E1621',
  card: '#1A2332',
  divider: '#2A3441',
  text: '#FFFFFF',
  secondary: '#A8B2C4',
  primary: '#B4A0FF',
  danger: '#FF8FA8',
  button: '#6D45F0',
  outline: '#6B7A8C',
  pressed: 'rgba(180, 160, 255, 0.16)',
  backdrop: 'rgba(2, 5, 10, 0.72)',
  cardShadow: '0 4px 12px rgba(0, 0, 0, 0.18)',
  gradient: ['#1D1A4A', '#2E1A5E'],
  glows: ['rgba(160, 110, 255, 0.12)', 'rgba(80, 90, 255, 0.1)'],
  tones: addStatusTones({
    primary: { text: '#B4A0FF', tint: '#2B2A52' },
    unpaid: { text: '#FF8FA8', tint: '#3F2435' },
    billable: { text: '#5BDDAE', tint: '#173A38' },
    included: { text: '#8DB8FF', tint: '#1E3252' },
    goodwill: { text: '#DBA6FF', tint: '#35284F' },
    awaiting: { text: '#FFC566', tint: '#3B3226' },
    internal: { text: '#B5BFD0', tint: '#2A3441' },
  }),
};
