import type { ReactNode } from 'react';
import { Column } from '../layout';
import { Text } from '../text';

/** A record's title that can run to several lines, in a detail screen's summary. */
export function HeaderTitle({ title, subtitle, children }: { title: string; subtitle?: string; children?: ReactNode }) {
  return (
    <Column gap={4} align="flex-start">
      <Text
        role="heading"
        size={title.length > 60 ? 18 : 22}
        weight="bold"
        color="onHeader"
        style={{ alignSelf: 'stretch' }}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text size={13} color="headerMuted">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}
