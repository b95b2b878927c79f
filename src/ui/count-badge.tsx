import { StyleSheet } from 'react-native';
import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/text';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

/** The accessibility label of a control that shows a `CountBadge`. */
export function appendUnreadCount(label: string, count: number | undefined): string {
  return joinDetails(label, count ? i18n.t('common.unreadCount', { unreadCount: count }) : null);
}

/** An unread count. It renders nothing for zero. */
export function CountBadge({ count, isOnIcon }: { count: number | undefined; isOnIcon?: boolean }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <Column
      aria-hidden
      style={[
        styles.badge,
        { backgroundColor: isOnIcon ? colors.destructive : colors.primary },
        isOnIcon && styles.corner,
      ]}
    >
      <Text size={12} weight="bold" color="onPrimary" align="center" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, borderRadius: 9, paddingHorizontal: 5, paddingVertical: 1 },
  corner: { position: 'absolute', top: -3, right: -3 },
});
