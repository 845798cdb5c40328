import type { Tone } from '@tracker/core/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const COLOURS = ['accent', 'success', 'info', 'warning', 'danger'] as const satisfies Tone[];
/** How round a petal is at its tip, on either side, and at the centre of the flower. */
const PETALS = [
  [0, 1, 0],
  [1, 1, 0],
  [0, 1, 1],
  [0, 0, 2],
  [1, 1, 1],
  [1, 0, 1],
] as const;
const QUARTERS = [0, 1, 2, 3];

function hashOf(text: string): number {
  let hash = 7;
  for (const character of text) hash = (hash * 131 + (character.codePointAt(0) ?? 0)) % 1_000_003;
  return hash;
}

/** A small flower, drawn from the nickname and nothing else, so that it can tell nothing more. */
export function Emblem({ nickname, size = 40 }: { nickname: string; size?: number }): ReactNode {
  const hash = hashOf(nickname);
  const ground = COLOURS[hash % COLOURS.length];
  const second = COLOURS[Math.floor(hash / COLOURS.length) % COLOURS.length];
  const [tip, side, centre] = PETALS[hash % PETALS.length] ?? PETALS[0];
  const tilt = Math.floor(hash / 1_000) % 2 === 0 ? 0 : 45;
  const petal = size * 0.26;
  const outward = -(petal / 2 + size * 0.015);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-${ground}-tint`}
      style={{ width: size, height: size }}
    >
      {QUARTERS.map((quarter) => (
        <View
          key={quarter}
          className={`absolute bg-${quarter % 2 === 0 ? ground : second}-fill`}
          style={{
            width: petal,
            height: petal,
            borderTopLeftRadius: (tip * petal) / 2,
            borderTopRightRadius: (side * petal) / 2,
            borderBottomLeftRadius: (side * petal) / 2,
            borderBottomRightRadius: (centre * petal) / 2,
            transform: [{ rotate: `${tilt + quarter * 90}deg` }, { translateX: outward }, { translateY: outward }],
          }}
        />
      ))}
    </View>
  );
}
