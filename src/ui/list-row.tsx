import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@/lib/text';
import { Icon } from './icon';
import { Card, Column, Divider, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** An `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  amount?: string;
  /** Shown under the amount: a badge or a date. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

function RowContent({ title, subtitle, subtitleColor = 'muted', leading, amount, trailing, hasChevron }: ListRowProps) {
  return (
    <Row>
      {leading}
      <Column grow>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size={13} color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {amount || trailing ? (
        <Column gap={2} align="flex-end">
          {amount ? (
            <Text size={amount.length > 11 ? 14 : 16} weight="bold">
              {amount}
            </Text>
          ) : null}
          {trailing}
        </Column>
      ) : null}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}

function getRowLabel({ title, subtitle, amount }: ListRowProps): string {
  return joinDetails(title, subtitle, amount);
}

export function ListRow(props: ListRowProps) {
  if (!props.onPress) return <RowContent {...props} />;
  return (
    <Touchable label={getRowLabel(props)} onPress={props.onPress}>
      <RowContent {...props} />
    </Touchable>
  );
}

/** A row in its own card. `children` go under the row, usually as an `Inset`. */
export function ListCard({ children, ...props }: ListRowProps & { onPress: () => void; children?: ReactNode }) {
  return (
    <Touchable label={getRowLabel(props)} onPress={props.onPress}>
      <Card gap={10} style={styles.listCard}>
        <RowContent {...props} />
        {children}
      </Card>
    </Touchable>
  );
}

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <Column gap={10}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  listCard: { padding: 12 },
});
