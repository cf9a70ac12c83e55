export { UndoRestoreScreen as default } from '@/features/backup/restore/restore-screens';
