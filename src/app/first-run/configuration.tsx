export { FirstRunConfigurationScreen as default } from '@/features/backup/restore/restore-screens';
