export { MastersScreen as default } from '@/features/masters/masters-screen';
