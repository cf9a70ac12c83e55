export { ManageScreen as default } from '@/features/manage/manage-screen';
