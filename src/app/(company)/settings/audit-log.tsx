export { AuditScreen as default } from '@/features/activity/audit-screen';
