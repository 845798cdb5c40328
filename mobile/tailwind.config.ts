import { fontFamilies, palettes, radii, typeScale, type Palette } from '@tracker/core/design/tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

function mapValues<In, Out>(table: Record<string, In>, convert: (value: In, name: string) => Out): Record<string, Out> {
  return Object.fromEntries(Object.entries(table).map(([name, value]) => [name, convert(value, name)]));
}

function variablesOf(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]));
}

export default {
  content: ['./src/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types do not describe a module
  presets: [require('nativewind/preset')],
  // Primitives build colour and size classes from token names, which Tailwind cannot see in the source.
  safelist: [
    ...Object.keys(palettes.light).flatMap((name) => [`bg-${name}`, `text-${name}`, `border-${name}`]),
    ...Object.keys(typeScale).map((name) => `text-${name}`),
    ...Object.keys(fontFamilies).map((name) => `font-${name}`),
  ],
  theme: {
    colors: { transparent: 'transparent', ...mapValues(palettes.light, (_, name) => `var(--color-${name})`) },
    fontSize: mapValues(typeScale, ({ size, line }): [string, string] => [`${size}px`, `${line}px`]),
    borderRadius: mapValues(radii, (radius) => `${radius}px`),
    // Each weight of Inter is a family of its own on a phone, so `font-bold` picks a family.
    fontWeight: {},
    extend: { fontFamily: mapValues(fontFamilies, (family) => [family, 'system-ui', 'sans-serif']) },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variablesOf(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variablesOf(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
