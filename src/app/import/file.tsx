export { ImportFileScreen as default } from '@/features/import/import-file-screen';
