const { colors, cornerRadius } = require('../packages/design-tokens/src')

/** @type {import('tailwindcss').Config} */
module.exports = {
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  content: [`${__dirname}/{app,src}/**/*.{ts,tsx}`],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    borderRadius: Object.fromEntries(
      Object.entries({ none: 0, ...cornerRadius }).map(([name, radius]) => [name, `${radius}px`]),
    ),
  },
}
