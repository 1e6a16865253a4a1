export { ImportScreen as default } from '@/lib/features/import/ImportScreen';
