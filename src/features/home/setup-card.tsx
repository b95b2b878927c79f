import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { SetupChecklist } from '@/api/generated';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { TitledCard } from '@/ui/sections';
import { Text } from '@/ui/text';
import { MIN_TOUCH_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface SetupStep {
  name: 'company' | 'customers' | 'billing' | 'team';
  isDone: boolean;
  path: string;
}

function StepRow({ step: { name, isDone, path } }: { step: SetupStep }) {
  const { t } = useTranslation();
  const label = t(`home.setup.steps.${name}`);
  if (isDone) {
    return (
      <Row
        accessible
        role="checkbox"
        aria-checked
        aria-disabled
        aria-label={label}
        style={{ minHeight: MIN_TOUCH_SIZE }}
      >
        <Icon name="checkmark-circle" color="success" size={26} />
        <Text grow color="muted">
          {label}
        </Text>
      </Row>
    );
  }
  return (
    <Touchable label={label} onPress={() => router.push(path)}>
      <Row>
        <Icon name="ellipse-outline" size={26} />
        <Text grow weight="medium">
          {label}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

/** It renders nothing once every step is done. */
export function SetupCard({ checklist }: { checklist: SetupChecklist }) {
  const { t } = useTranslation();
  const steps: SetupStep[] = [
    { name: 'company', isDone: true, path: '/settings/business' },
    { name: 'customers', isDone: checklist.hasCustomers, path: '/imports/new?kind=customers' },
    { name: 'billing', isDone: checklist.hasBillingDetails, path: '/settings/invoicing' },
    { name: 'team', isDone: checklist.hasTeam, path: '/settings/invite' },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;
  return (
    <TitledCard
      title={t('home.cards.setup')}
      action={
        <Text size={13} color="muted">
          {t('home.setup.progress', { doneCount, stepCount: steps.length })}
        </Text>
      }
    >
      <ProgressBar fraction={doneCount / steps.length} />
      <Column>
        {steps.map((step) => (
          <StepRow key={step.name} step={step} />
        ))}
      </Column>
    </TitledCard>
  );
}
