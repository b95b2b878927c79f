export { CustomerListScreen as default } from '@/features/customers/customer-list-screen';
