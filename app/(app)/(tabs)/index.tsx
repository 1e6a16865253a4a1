export { PortfolioScreen as default } from '@/lib/features/portfolio/PortfolioScreen';
