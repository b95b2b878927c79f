export { GstScreen as default } from '@/features/reports/gst-screen';
