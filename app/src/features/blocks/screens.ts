import { BlockedUsersScreen } from './BlockedUsersScreen';

export const blockScreens = { blockedUsers: BlockedUsersScreen };
