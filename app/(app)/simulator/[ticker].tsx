export { SimulatorScreen as default } from '@/lib/features/simulator/SimulatorScreen';
