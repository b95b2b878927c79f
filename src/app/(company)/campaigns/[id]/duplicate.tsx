export { DuplicateCampaignScreen as default } from '@/features/campaigns/form/screens';
