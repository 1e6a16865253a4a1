export { CorporateActionScreen as default } from '@/lib/features/events/CorporateActionScreen';
