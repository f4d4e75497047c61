export { TrialsScreen as default } from '@/components/trials/TrialsScreen';
