import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '@/lib/text';
import { useIsOnline } from '@/stores/connection';
import type { Action } from '@/ui/action-grid';
import { SwitchRow } from '@/ui/form/switch-field';
import { Icon, IconTile, type IconName } from '@/ui/icon';
import { Card, Column, Inset, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface SwitchCardProps extends ComponentProps<typeof SwitchRow> {
  icon: IconName;
  tone: Tone;
  sentence: string;
  links: Action[];
}

/** An automation in the list: its switch, what it does, and links to its details. */
export function SwitchCard({ icon, tone, sentence, links, ...switchProps }: SwitchCardProps) {
  const isOnline = useIsOnline();
  return (
    <Card gap={6} style={styles.card}>
      <Row>
        <IconTile icon={icon} tone={switchProps.value ? tone : 'muted'} />
        <Column grow>
          <SwitchRow {...switchProps} isDisabled={!isOnline} />
        </Column>
      </Row>
      <Text size={14} color={switchProps.value ? 'text' : 'muted'}>
        {sentence}
      </Text>
      <Column>
        {links.map((link) => (
          <Touchable key={link.label} label={joinDetails(switchProps.label, link.label)} onPress={link.onPress}>
            <Inset>
              <Icon name={link.icon} size={16} color="info" />
              <Text grow size={13} weight="medium" color="info">
                {link.label}
              </Text>
              <Icon name="chevron-forward" size={16} />
            </Inset>
          </Touchable>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 8 },
});
