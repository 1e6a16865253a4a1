export { AppLayout as default } from '@/lib/features/shell/AppLayout';
export { RecoveryScreen as ErrorBoundary } from '@/lib/features/shell/RecoveryScreen';

export const unstable_settings = { anchor: '(tabs)' };
