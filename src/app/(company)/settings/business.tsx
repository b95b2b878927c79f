export { BusinessProfileScreen as default } from '@/features/settings/business-profile-screen';
