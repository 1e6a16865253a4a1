export { DarfScreen as default } from '@/lib/features/darf/DarfScreen';
