import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row } from './layout';
import { Text } from './text';

/** The small capitals above a group of cards, with an optional figure at the right. */
export function SectionLabel({ title, detail }: { title: string; detail?: string }) {
  return (
    <Row>
      <Text grow role="heading" size={12} weight="bold" color="muted" style={styles.capitals}>
        {title}
      </Text>
      {detail ? (
        <Text size={13} weight="medium" color="muted">
          {detail}
        </Text>
      ) : null}
    </Row>
  );
}

export function TitledCard({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  return (
    <Card>
      <Row>
        <Text grow role="heading" size={16} weight="bold">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Card>
  );
}

/** A label and its value on one line. It renders nothing for an empty value. */
export function ValueRow({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string | null | undefined | false;
  isTotal?: boolean;
}) {
  if (!value) return null;
  return (
    <Row accessible align="flex-start">
      <Text
        size={isTotal ? 16 : 14}
        weight={isTotal ? 'bold' : 'regular'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text grow selectable size={isTotal ? 16 : 14} weight={isTotal ? 'bold' : 'medium'} align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase' },
  label: { maxWidth: '55%' },
});
