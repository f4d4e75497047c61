export { FactorsScreen as default } from '@/components/factors/FactorsScreen';
