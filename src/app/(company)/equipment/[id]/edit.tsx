export { EditAssetScreen as default } from '@/features/assets/asset-form-screen';
