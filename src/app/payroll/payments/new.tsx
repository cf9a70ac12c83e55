export { PaymentScreen as default } from '@/features/payroll/payment-screen';
