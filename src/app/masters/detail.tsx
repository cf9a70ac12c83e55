export { MasterDetailScreen as default } from '@/features/masters/details/master-detail-screen';
