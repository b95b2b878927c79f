export { AssetFormScreen as default } from '@/features/assets/asset-form-screen';
