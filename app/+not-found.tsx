export { NotFoundScreen as default } from '@/lib/features/shell/NotFoundScreen';
