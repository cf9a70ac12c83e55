export { ExtraPayEditorScreen as default } from '@/features/extra-pay/extra-pay-editor-screen';
