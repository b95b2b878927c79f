export { ConversationListScreen as default } from '@/features/messaging/conversation-list-screen';
