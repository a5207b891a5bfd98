export { RootStack as default } from '@/components/shell/RootStack';

/** A screen that a link opens still has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };
