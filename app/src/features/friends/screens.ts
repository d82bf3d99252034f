import { ContactMatchingScreen } from './contacts/ContactMatchingScreen';
import { FriendsScreen } from './FriendsScreen';
import { UserScreen } from './UserScreen';

export const friendScreens = {
  friends: FriendsScreen,
  contactMatching: ContactMatchingScreen,
  user: UserScreen,
};
