import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from './theme';

/** The same drawing as `assets/logo.svg`. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  const stroke = { fill: 'none', strokeWidth: 10, strokeLinecap: 'round' } as const;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={colors.onHeader} />
      <Path d="M22 29C22 52 46 48 49 68" stroke={colors.logoTeal} {...stroke} />
      <Path d="M78 29C78 52 54 48 51 68" stroke={colors.logoAmber} {...stroke} />
      <Path d="M50 22V78" stroke={colors.primary} {...stroke} />
    </Svg>
  );
}
