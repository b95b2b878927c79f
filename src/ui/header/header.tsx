import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { appendUnreadCount, CountBadge } from '../count-badge';
import { Icon, type IconName } from '../icon';
import { Column, Row } from '../layout';
import { goBack } from '../navigation';
import { IsTabScreenContext } from '../tab-bar';
import { Text } from '../text';
import { MIN_TOUCH_SIZE, PAGE_GUTTER, RADII, useTheme } from '../theme';
import { Touchable } from '../touchable';

const DISC_SIZE = 190;

export function HeaderDisc() {
  const top = useSafeAreaInsets().top - 84;
  return <View style={[styles.disc, { top, backgroundColor: useTheme().colors.headerDisc }]} />;
}

/** The navy area at the top of every screen. */
export function HeaderSurface({ children }: { children: ReactNode }) {
  const paddingTop = useSafeAreaInsets().top + 12;
  return (
    <Column gap={12} style={[styles.surface, { paddingTop, backgroundColor: useTheme().colors.header }]}>
      <HeaderDisc />
      {children}
    </Column>
  );
}

interface HeaderButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  unreadCount?: number;
}

export function HeaderButton({ label, icon, onPress, isPrimary, unreadCount }: HeaderButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      label={appendUnreadCount(label, unreadCount)}
      onPress={onPress}
      style={[styles.button, { backgroundColor: isPrimary ? colors.primary : colors.headerFill }]}
    >
      <Icon name={icon} color="onHeader" size={22} />
      <CountBadge isOnIcon count={unreadCount} />
    </Touchable>
  );
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `HeaderButton`s. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, actions, children }: HeaderProps & { children?: ReactNode }) {
  const { t } = useTranslation();
  const isTabScreen = use(IsTabScreenContext);
  return (
    <HeaderSurface>
      <Row style={styles.titleRow}>
        {!isTabScreen && <HeaderButton label={t('common.back')} icon="arrow-back" onPress={goBack} />}
        <Column grow>
          {title ? (
            <Text role="heading" size={isTabScreen ? 22 : 18} weight="bold" color="onHeader" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text size={13} color="headerMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row gap={8}>{actions}</Row>
      </Row>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingHorizontal: PAGE_GUTTER, paddingBottom: 14, overflow: 'hidden' },
  disc: { position: 'absolute', right: -30, width: DISC_SIZE, height: DISC_SIZE, borderRadius: DISC_SIZE / 2 },
  titleRow: { minHeight: MIN_TOUCH_SIZE + 4 },
  button: { alignItems: 'center', borderRadius: RADII.button },
});
