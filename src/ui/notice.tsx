import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADII, useTheme, type Tone } from './theme';

interface NoticeProps {
  text: string;
  tone?: Tone;
  /** An action, usually a `LinkButton`. */
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', children }: NoticeProps) {
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row gap={8} style={{ backgroundColor: useTheme().tints[tone], borderRadius: RADII.input, padding: 12 }}>
      <Icon name={isProblem ? 'alert-circle' : 'information-circle'} color={tone} size={18} />
      <Text
        grow
        role={tone === 'danger' ? 'alert' : undefined}
        aria-live="polite"
        size={13}
        weight="medium"
        color={tone}
      >
        {text}
      </Text>
      {children}
    </Row>
  );
}
