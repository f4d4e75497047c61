export { NewTrialScreen as default } from '@/components/trials/NewTrialScreen';
