export { SoundCheckScreen as default } from '@/components/soundCheck/SoundCheckScreen';
