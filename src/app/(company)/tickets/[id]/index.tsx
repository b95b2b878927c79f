export { TicketDetailScreen as default } from '@/features/tickets/ticket-detail-screen';
