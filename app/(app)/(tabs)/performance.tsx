export { PerformanceScreen as default } from '@/lib/features/performance/PerformanceScreen';
