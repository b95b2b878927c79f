export { NewCampaignScreen as default } from '@/features/campaigns/form/screens';
