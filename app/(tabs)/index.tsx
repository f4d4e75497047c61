export { TonightScreen as default } from '@/components/tonight/TonightScreen';
