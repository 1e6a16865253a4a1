export { AnnualReportScreen as default } from '@/lib/features/annualReport/AnnualReportScreen';
