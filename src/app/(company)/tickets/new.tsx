export { TicketFormScreen as default } from '@/features/tickets/ticket-form-screen';
