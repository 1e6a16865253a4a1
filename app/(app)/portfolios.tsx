export { PortfoliosScreen as default } from '@/lib/features/portfolio/manage/PortfoliosScreen';
