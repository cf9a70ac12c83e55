export { LabourScreen as default } from '@/features/labour/labour-screen';
