export { CrashScreen as ErrorBoundary } from '@/features/shell/failure-screens';
export { RootLayout as default } from '@/features/shell/root-layout';
