export { PeriodEditorScreen as default } from '@/features/payroll/period-editor-screen';
