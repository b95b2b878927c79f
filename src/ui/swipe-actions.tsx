import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { removeFalsy } from '@/lib/collections';
import type { ActionList } from './action-grid';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, useTheme } from './theme';
import { Touchable } from './touchable';

/** Shortcuts behind a list card. The record's own screen must offer the same actions. */
export function SwipeActions({ actions, children }: { actions: ActionList; children: ReactNode }) {
  const { tints } = useTheme();
  const availableActions = removeFalsy(actions);
  if (availableActions.length === 0) return children;

  function renderActions(swipeable: SwipeableMethods) {
    return (
      <Row aria-hidden gap={8} align="stretch" style={styles.actions}>
        {availableActions.map(({ label, icon, tone = 'info', onPress }) => (
          <Touchable
            key={label}
            label={label}
            tabIndex={-1}
            onPress={() => {
              swipeable.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: tints[tone] }]}
          >
            <Icon name={icon} color={tone} />
            <Text size={12} weight="bold" color={tone}>
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: 8 },
  action: { width: 68, alignItems: 'center', gap: 4, borderRadius: RADII.card },
});
