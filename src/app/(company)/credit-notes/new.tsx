export { NewCreditNoteScreen as default } from '@/features/billing/credit-notes/credit-note-form-screen';
