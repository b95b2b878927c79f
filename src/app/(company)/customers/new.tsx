export { CustomerFormScreen as default } from '@/features/customers/customer-form-screen';
