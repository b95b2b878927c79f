export { EditCampaignScreen as default } from '@/features/campaigns/form/screens';
