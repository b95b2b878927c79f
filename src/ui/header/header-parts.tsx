/** The blocks that a detail or report screen puts in its header. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { removeFalsy } from '@/lib/collections';
import type { ActionList } from '../action-grid';
import { Avatar } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { darkTheme, RADII, useTheme } from '../theme';
import { Touchable } from '../touchable';

export function HeaderIdentity({ name, subtitle, children }: { name: string; subtitle: string; children?: ReactNode }) {
  return (
    <Row>
      <Avatar name={name} size={56} />
      <Column grow gap={2} align="flex-start">
        <Text role="heading" size={name.length > 28 ? 18 : 22} weight="bold" color="onHeader" numberOfLines={4}>
          {name}
        </Text>
        <Text size={13} color="headerMuted">
          {subtitle}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

/** One large amount, with an optional badge or control at its right. */
export function HeaderAmount({ label, amount, children }: { label: string; amount: string; children?: ReactNode }) {
  return (
    <Row>
      <Column grow accessible>
        <Text size={13} color="headerMuted">
          {label}
        </Text>
        <Text size={amount.length > 14 ? 22 : 28} weight="bold" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** An undefined value is one that has not loaded. */
export function HeaderFigures({ figures }: { figures: { label: string; value: string | undefined }[] }) {
  const { colors } = useTheme();
  return (
    <Row gap={8} align="stretch">
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          grow
          accessible
          justify="space-between"
          style={[styles.figure, { backgroundColor: colors.headerFill }]}
        >
          <Text size={13} color="headerMuted">
            {label}
          </Text>
          <Text size={16} weight="bold" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
            {value ?? '—'}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function HeaderActions({ actions }: { actions: ActionList }) {
  return (
    <Row gap={0} align="flex-start">
      {removeFalsy(actions).map(({ label, icon, tone = 'info', onPress }) => (
        <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
          {/* The header is dark in both themes. */}
          <Ionicons aria-hidden name={icon} size={22} color={darkTheme.colors[tone]} />
          <Text size={13} weight="medium" color="onHeader" align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { borderRadius: RADII.input, paddingHorizontal: 12, paddingVertical: 8 },
  action: { flex: 1, alignItems: 'center', gap: 2 },
});
