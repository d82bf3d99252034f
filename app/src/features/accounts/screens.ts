import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens = { profile: ProfileScreen, settings: SettingsScreen };
