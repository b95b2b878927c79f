export { CreditNoteListScreen as default } from '@/features/billing/credit-notes/credit-note-list-screen';
