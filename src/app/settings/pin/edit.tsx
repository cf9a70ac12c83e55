export { PinEditor as default } from '@/features/lock/pin-editor';
