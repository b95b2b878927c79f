import type { Dashboard } from '@/api/generated';
import { useMode, usePermission } from '@/stores/membership';
import { Row } from '@/ui/layout';
import { Screen, ScrollBody } from '@/ui/screens/screen';
import { ReadFallback } from '@/ui/states/read-fallback';
import { ListSkeleton } from '@/ui/states/skeleton';
import { FigureCardSkeleton } from '../dashboard/figure-card';
import { useDashboard } from '../dashboard/queries';
import { InsuranceCards } from '../insurance/home-cards';
import { RentalHomeCards } from '../rental-billing/rental-home-cards';
import { CustomersCard, DuesCard, ExpensesCard, OpenLeadsCard } from './figure-cards';
import { HomeHeader } from './home-header';
import { PipelineCard } from './pipeline-card';
import { OpenTicketsCard, TicketFigureCard } from './ticket-cards';
import { TodayCard } from './today-card';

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

function HomeCards({ dashboard }: { dashboard: Dashboard }) {
  const mode = useMode();
  const canAccessLeads = usePermission('lead_access');
  return (
    <>
      <Row wrap align="stretch">
        {mode === 'insurance' && dashboard.insurance && <InsuranceCards summary={dashboard.insurance} />}
        {mode === 'rental' && <RentalHomeCards />}
        {canAccessLeads ? <OpenLeadsCard dashboard={dashboard} /> : <TicketFigureCard summary={dashboard.tickets} />}
        <DuesCard dashboard={dashboard} />
      </Row>
      <TodayCard />
      {mode !== 'rental' && <PipelineCard pipeline={dashboard.pipeline} />}
      {canAccessLeads && <OpenTicketsCard summary={dashboard.tickets} />}
      <Row wrap align="stretch">
        <CustomersCard dashboard={dashboard} />
        <ExpensesCard dashboard={dashboard} />
      </Row>
    </>
  );
}

export function HomeScreen() {
  const dashboard = useDashboard();
  return (
    <Screen header={<HomeHeader />}>
      <ScrollBody>
        {dashboard.data ? (
          <HomeCards dashboard={dashboard.data} />
        ) : (
          <ReadFallback state={dashboard} skeleton={<HomeSkeleton />} />
        )}
      </ScrollBody>
    </Screen>
  );
}
