export { OrganisationEditor as default } from '@/features/settings/organisation-editor';
