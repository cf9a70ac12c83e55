export { LineScreen as default } from '@/features/payroll/line-screen';
