export { ReconcileAccountsScreen as default } from '@/features/reconciliation/reconcile-accounts-screen';
