import { adultStrangersWarning } from '@pov/contract';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Notice } from '../../ui/Notice';

export function AdultStrangersNotice() {
  return (
    <Notice
      icon={ShieldAlert}
      title={adultStrangersWarning}
      detail="Members see your profile, what you post in the circle and your asks to everyone. You can leave at any time."
    />
  );
}
