export { SettlementEditorScreen as default } from '@/features/advances/settlement-editor-screen';
