import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { getInitials } from '@/lib/text';
import { Column } from './layout';
import { Text } from './text';
import { useTheme, type ColorName, type Tone } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const AVATAR_TONES: Tone[] = ['info', 'insurance', 'rental', 'success'];

export function Icon({ name, size = 20, color = 'muted' }: { name: IconName; size?: number; color?: ColorName }) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

function Tile({ tone, size, children }: { tone: Tone; size: number; children: ReactNode }) {
  const style = { width: size, height: size, borderRadius: size * 0.31, backgroundColor: useTheme().tints[tone] };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      {children}
    </Column>
  );
}

export function IconTile({ icon, tone = 'info', size = 40 }: { icon: IconName; tone?: Tone; size?: number }) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.5)} />
    </Tile>
  );
}

/** The same name always gets the same tone. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const nameHash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? 'info';
  return (
    <Tile tone={tone} size={size}>
      <Text size={size > 48 ? 18 : 15} weight="bold" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
