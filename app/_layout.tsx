export { RecoveryScreen as ErrorBoundary } from '@/lib/features/shell/RecoveryScreen';
export { RootLayout as default } from '@/lib/features/shell/RootLayout';
