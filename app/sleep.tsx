export { SleepScreen as default } from '@/components/sleep/SleepScreen';
