export { CustomerOverviewScreen as default } from '@/features/customer-overview/customer-overview-screen';
