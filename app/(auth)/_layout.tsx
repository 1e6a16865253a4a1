export { AuthLayout as default } from '@/lib/features/shell/AuthLayout';
