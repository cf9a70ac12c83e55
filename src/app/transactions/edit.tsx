export { TransactionEditorScreen as default } from '@/features/transactions/editor/transaction-editor-screen';
