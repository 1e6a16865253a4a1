export { StartingPointScreen as default } from '@/lib/features/startingPoint/StartingPointScreen';
