export { NudgeScreen as default } from '@/components/settings/NudgeScreen';
