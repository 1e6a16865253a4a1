export { PositionScreen as default } from '@/lib/features/position/PositionScreen';
