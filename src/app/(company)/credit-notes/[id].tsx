export { CreditNoteDetailScreen as default } from '@/features/billing/credit-notes/credit-note-detail-screen';
