export { WorkerScreen as default } from '@/features/workers/worker-screen';
