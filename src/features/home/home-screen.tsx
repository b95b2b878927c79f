import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Dashboard, SetupChecklist } from '@/api/generated';
import { useMember, useMode, usePermission } from '@/stores/membership';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Screen, ScrollBody } from '@/ui/screens/screen';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { FigureCardSkeleton } from '../dashboard/figure-card';
import { isBuiltInCardKey, resolveCards } from '../dashboard/home-layout';
import { useDashboard, useHomeLayout, useSetupChecklist } from '../dashboard/queries';
import { InsuranceCards } from '../insurance/home-cards';
import { RentalHomeCards } from '../rental-billing/rental-home-cards';
import { isCardPermitted } from './card-options';
import { CustomersCard, DuesCard, ExpensesCard, OpenLeadsCard } from './figure-cards';
import { HomeHeader } from './home-header';
import { PinnedReportCard } from './pinned-report-card';
import { PipelineCard } from './pipeline-card';
import { SetupCard } from './setup-card';
import { OpenTicketsCard, TicketFigureCard } from './ticket-cards';
import { TodayCard } from './today-card';
import { UnsyncedNotice } from './unsynced-notice';

function HomeSkeleton() {
  return (
    <>
      <Row>
        <FigureCardSkeleton />
        <FigureCardSkeleton />
      </Row>
      <ListSkeleton rowCount={3} />
    </>
  );
}

function KeyFigures({ dashboard }: { dashboard: Dashboard }) {
  const mode = useMode();
  const canAccessLeads = usePermission('lead_access');
  return (
    <Row wrap align="stretch">
      {mode === 'insurance' && dashboard.insurance && <InsuranceCards summary={dashboard.insurance} />}
      {mode === 'rental' && <RentalHomeCards />}
      {canAccessLeads ? <OpenLeadsCard dashboard={dashboard} /> : <TicketFigureCard summary={dashboard.tickets} />}
      <DuesCard dashboard={dashboard} />
      {/* Fills the cell that Premiums due takes once there is a policy. */}
      {mode === 'insurance' && canAccessLeads && !dashboard.insurance?.hasPolicies && (
        <TicketFigureCard summary={dashboard.tickets} />
      )}
    </Row>
  );
}

interface LayoutCardProps {
  cardKey: string;
  dashboard: Dashboard;
  checklist: SetupChecklist | undefined;
}

function LayoutCard({ cardKey, dashboard, checklist }: LayoutCardProps) {
  const member = useMember();
  const mode = useMode();
  if (!isBuiltInCardKey(cardKey)) return <PinnedReportCard cardKey={cardKey} />;
  if (!isCardPermitted(member, cardKey)) return null;
  switch (cardKey) {
    case 'figures':
      return <KeyFigures dashboard={dashboard} />;
    case 'setup':
      return checklist && <SetupCard checklist={checklist} />;
    case 'today':
      return <TodayCard />;
    case 'pipeline':
      return mode !== 'rental' && <PipelineCard pipeline={dashboard.pipeline} />;
    case 'tickets':
      return <OpenTicketsCard summary={dashboard.tickets} />;
    case 'totals':
      return (
        <Row wrap align="stretch">
          <CustomersCard dashboard={dashboard} />
          <ExpensesCard dashboard={dashboard} />
        </Row>
      );
  }
}

function HomeCards() {
  const { t } = useTranslation();
  const dashboard = useDashboard();
  const layout = useHomeLayout();
  const checklist = useSetupChecklist();
  const figures = dashboard.data;
  if (!figures) return <ReadFallback state={dashboard} skeleton={<HomeSkeleton />} />;
  // A card that arrived later would move the others under the user's thumb.
  if ([layout, checklist].some((state) => state?.status === 'loading' && !state.data)) return <HomeSkeleton />;
  // A layout that cannot be loaded gives way to the default one.
  const visibleCards = resolveCards(layout.data?.cards ?? []).filter((card) => card.isVisible);
  return (
    <>
      <UnsyncedNotice />
      {visibleCards.map(({ key }) => (
        <LayoutCard key={key} cardKey={key} dashboard={figures} checklist={checklist?.data} />
      ))}
      <Button
        variant="tinted"
        icon="options-outline"
        label={t('home.layout.title')}
        onPress={() => router.push('/home-layout')}
      />
    </>
  );
}

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody>
        <HomeCards />
      </ScrollBody>
    </Screen>
  );
}
