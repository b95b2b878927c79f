export { EditTicketScreen as default } from '@/features/tickets/ticket-form-screen';
