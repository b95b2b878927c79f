export { EditCustomerScreen as default } from '@/features/customers/customer-form-screen';
