import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, type RefreshControlProps } from 'react-native';
import { invalidateServerData } from '@/api/query-client';
import type { ReadState } from '@/offline/read-state';
import { useConnectionStore } from '@/stores/connection';
import { MemberContext } from '@/stores/membership';
import { Header, type HeaderProps } from '../header/header';
import { Column } from '../layout';
import { goBack } from '../navigation';
import { ReadFallback } from '../states/read-fallback';
import { SyncBanner } from '../states/sync-banner';
import { useBottomPadding } from '../tab-bar';
import { PAGE_GUTTER, useTheme } from '../theme';

/** The page background, a header and, inside a company, the sync banner. */
export function Screen({ header, children }: { header: ReactNode; children: ReactNode }) {
  const isInCompany = use(MemberContext) !== null;
  return (
    <Column grow style={{ backgroundColor: useTheme().colors.page }}>
      {header}
      {isInCompany && <SyncBanner />}
      {children}
    </Column>
  );
}

export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const [isRefreshing, setIsRefreshing] = useState(false);
  async function refreshData() {
    setIsRefreshing(true);
    await invalidateServerData();
    setIsRefreshing(false);
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && hasNetwork}
      onRefresh={refreshData}
      tintColor={colors.muted}
      colors={[colors.primary]}
    />
  );
}

/** A scrolling column of cards with pull to refresh. */
export function ScrollBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom: useBottomPadding() }]}
    >
      {children}
    </ScrollView>
  );
}

/** The fixed strip that holds a screen's main buttons. */
export function Footer({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding(12);
  return (
    <Column
      gap={8}
      style={[styles.footer, { paddingBottom, backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {children}
    </Column>
  );
}

interface ScrollScreenProps extends HeaderProps {
  headerContent?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function ScrollScreen({ headerContent, footer, children, ...header }: ScrollScreenProps) {
  return (
    <Screen header={<Header {...header}>{headerContent}</Header>}>
      <ScrollBody>{children}</ScrollBody>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

/** The whole screen for a record that is loading or cannot be shown. */
export function FallbackScreen({ title, state }: { title: string; state: ReadState<unknown> }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={title}>
      <ReadFallback state={state} exitAction={{ label: t('common.goBack'), onPress: goBack }} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  body: { padding: PAGE_GUTTER, gap: 12 },
  footer: { borderTopWidth: 1, paddingHorizontal: PAGE_GUTTER, paddingTop: 12 },
});
