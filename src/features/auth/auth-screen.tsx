import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusOrderProvider } from '@/ui/form/focus-order';
import { HeaderSurface } from '@/ui/header/header';
import { Card, Column, Row } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { PAGE_GUTTER, RADII, useTheme } from '@/ui/theme';
import { LanguageChips } from './language-chips';

// On a shorter screen, the stacked logo would push the sign-up link and the language choice out of view.
const MIN_STACKED_BRAND_HEIGHT = 800;

function Brand() {
  const { t } = useTranslation();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_BRAND_HEIGHT;
  if (isStacked) {
    return (
      <Column align="center" style={styles.stackedBrand}>
        <Logo size={76} />
        <Text size={28} weight="bold" color="onHeader" style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color="headerMuted" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
    );
  }
  return (
    <Row style={styles.inlineBrand}>
      <Logo size={48} />
      <Column grow>
        <Text size={22} weight="bold" color="onHeader">
          {t('common.appName')}
        </Text>
        <Text size={13} color="headerMuted">
          {t('auth.tagline')}
        </Text>
      </Column>
    </Row>
  );
}

interface AuthScreenProps {
  title: string;
  description?: string;
  /** Links under the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen before Home: the logo, one card and the language choice. */
export function AuthScreen({ title, description, footer, children }: AuthScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column grow style={{ backgroundColor: colors.page }}>
      <KeyboardAwareScrollView
        bottomOffset={120}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <HeaderSurface>
          <Brand />
        </HeaderSurface>
        <Card gap={16} style={styles.card}>
          <Column gap={4}>
            <Text role="heading" size={22} weight="bold">
              {title}
            </Text>
            {description ? (
              <Text size={14} color="muted">
                {description}
              </Text>
            ) : null}
          </Column>
          <FocusOrderProvider>{children}</FocusOrderProvider>
        </Card>
        <Column
          gap={28}
          align="center"
          justify="space-between"
          style={[styles.footer, { paddingBottom: insets.bottom + 24 }]}
        >
          <Column gap={24} align="center">
            {footer}
          </Column>
          <LanguageChips />
        </Column>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarCover, { height: insets.top, backgroundColor: colors.header }]} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  stackedBrand: { paddingTop: 28, paddingBottom: 62 },
  inlineBrand: { paddingTop: 4, paddingBottom: 46 },
  name: { marginTop: 10 },
  card: { marginTop: -44, marginHorizontal: PAGE_GUTTER, padding: 22, borderRadius: RADII.sheet },
  footer: { flexGrow: 1, paddingTop: 22, paddingHorizontal: PAGE_GUTTER },
  statusBarCover: { position: 'absolute', top: 0, left: 0, right: 0 },
});
