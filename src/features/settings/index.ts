export { PreferencesContext, usePreferences } from './hooks/usePreferences';
export { SettingsContext, useSettings, useUpdateSettings } from './hooks/useSettings';
