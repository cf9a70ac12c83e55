export { AdvanceScreen as default } from '@/features/advances/advance-screen';
