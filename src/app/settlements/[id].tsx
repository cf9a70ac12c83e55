export { SettlementScreen as default } from '@/features/advances/settlement-screen';
