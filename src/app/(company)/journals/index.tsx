export { JournalListScreen as default } from '@/features/books/journal-list-screen';
