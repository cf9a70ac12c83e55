export { StatementScreen as default } from '@/features/reconciliation/statement/statement-screen';
