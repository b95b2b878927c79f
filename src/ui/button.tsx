import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { useConnectionStore } from '@/stores/connection';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, useTheme, type ColorName, type Theme } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'outline' | 'tinted' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Set for an action that cannot be queued: without a network the button is disabled and says why. */
  needsConnection?: boolean;
  /** Takes the free space of its row. */
  grow?: boolean;
}

const TEXT_COLORS: Record<Variant, ColorName> = {
  primary: 'onPrimary',
  destructive: 'onPrimary',
  outline: 'text',
  tinted: 'info',
};

function getVariantStyle(variant: Variant, { colors, tints }: Theme): ViewStyle {
  switch (variant) {
    case 'primary':
      return { backgroundColor: colors.primary };
    case 'destructive':
      return { backgroundColor: colors.destructive };
    case 'outline':
      return { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 };
    case 'tinted':
      return { backgroundColor: tints.info, minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.input };
  }
}

export function Button({
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  needsConnection,
  grow,
  ...props
}: ButtonProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isBlocked = useConnectionStore((state) => Boolean(needsConnection) && !state.hasNetwork);
  const label = isBlocked ? t('common.needsConnection', { action: props.label }) : props.label;
  const isDisabled = props.isDisabled || isBlocked;
  const color = isDisabled ? 'muted' : TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        getVariantStyle(variant, theme),
        isDisabled && { backgroundColor: theme.tints.muted },
        grow && styles.grow,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={theme.colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={18} />
      )}
      <Text size={variant === 'tinted' ? 14 : 15} weight="bold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LinkButton({ label, onPress, isDisabled }: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'>) {
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.link}>
      <Text size={14} weight="medium" color={isDisabled ? 'muted' : 'info'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
}

export function IconButton({ label, icon, onPress, color = 'muted', isOutlined }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.iconButton, isOutlined && { borderWidth: 1, borderColor: colors.border }]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  // The target is 44 high, but the link takes only the height of its text in the layout.
  link: { marginVertical: -11 },
  iconButton: { alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
});
