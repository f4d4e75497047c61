export { ShortcutsScreen as default } from '@/components/settings/ShortcutsScreen';
