export { ReconcileScreen as default } from '@/features/reconciliation/reconcile-screen';
