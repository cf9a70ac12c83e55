export { TransactionDetailScreen as default } from '@/features/transactions/transaction-detail-screen';
