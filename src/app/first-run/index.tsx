export { FirstRunScreen as default } from '@/features/first-run/first-run-screen';
