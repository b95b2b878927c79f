export { NewJournalScreen as default } from '@/features/books/journal-form-screen';
