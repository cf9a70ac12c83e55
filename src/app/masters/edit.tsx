export { MasterEditorScreen as default } from '@/features/masters/editors/master-editor-screen';
