export { OvertimeEditor as default } from '@/features/settings/overtime-editor';
