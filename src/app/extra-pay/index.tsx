export { ExtraPayScreen as default } from '@/features/extra-pay/extra-pay-screen';
