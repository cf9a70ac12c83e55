export { FirstRunRestoreScreen as default } from '@/features/backup/restore/restore-screens';
