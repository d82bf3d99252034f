import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens = {
  profile: ProfileScreen,
  settings: SettingsScreen,
  editProfile: EditProfileScreen,
};
