export { AdvanceEditorScreen as default } from '@/features/advances/advance-editor-screen';
