export { JournalDetailScreen as default } from '@/features/books/journal-detail-screen';
