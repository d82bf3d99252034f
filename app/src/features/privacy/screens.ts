import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';

export const privacyScreens = { privacy: PrivacyScreen, deleteAccount: DeleteAccountScreen };
