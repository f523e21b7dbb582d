export { PreferencesContext, usePreferences } from './hooks/usePreferences';
export { SettingsContext, useSettings, useUpdateSettings } from './hooks/useSettings';
export { ProfileDialog } from './components/ProfileDialog';
export { ProfileRow } from './components/ProfileRow';
export { SettingsScreen } from './components/SettingsScreen';
export { WarmUpSetting } from './components/WarmUpSetting';
export { formatLimitsMessage } from './lib/profileFields';
