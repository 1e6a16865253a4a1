export { FailedRecordsScreen as default } from '@/lib/features/settings/failures/FailedRecordsScreen';
