export { RunScreen as default } from '@/features/payroll/run-screen';
