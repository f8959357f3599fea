/** ThemeProvider defines a CSS variable for each of these; see src/components/theme/theme-colors.ts. */
const COLOR_NAMES = [
  'background',
  'card',
  'sunken',
  'raised',
  'border',
  'ink',
  'muted',
  'danger',
  'paper',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // The CSS reset would apply in the browser preview only.
  corePlugins: { preflight: false },
  theme: {
    extend: {
      colors: Object.fromEntries(COLOR_NAMES.map((name) => [name, `var(--${name})`])),
      borderRadius: { card: '16px', button: '14px', swatch: '10px' },
      maxWidth: { content: '720px' },
      fontFamily: {
        'fraunces-500': 'Fraunces_500Medium',
        'inter-400': 'Inter_400Regular',
        'inter-500': 'Inter_500Medium',
        'inter-600': 'Inter_600SemiBold',
      },
      fontSize: {
        display: ['48px', '54px'],
        title: ['32px', '40px'],
        figure: ['24px', '30px'],
        heading: ['20px', '26px'],
        body: ['16px', '22px'],
        label: ['14px', '19px'],
        caption: ['13px', '18px'],
        micro: ['11px', '14px'],
      },
    },
  },
};
