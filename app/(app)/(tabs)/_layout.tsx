export { TabsLayout as default } from '@/lib/features/shell/TabsLayout';
