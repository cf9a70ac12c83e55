export { WorkerAdvancesScreen as default } from '@/features/advances/worker-advances-screen';
