export { ResetPasswordScreen as default } from '@/lib/features/auth/ResetPasswordScreen';
