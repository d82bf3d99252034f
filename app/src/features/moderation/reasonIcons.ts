import type { ReasonCode } from '@pov/contract';
import Cake from 'lucide-react-native/icons/cake';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { IconSource } from '../../ui/Icon';

export const reasonIcons: Record<ReasonCode, IconSource> = {
  body: PersonStanding,
  comparesPeople: Users,
  noConsent: CameraOff,
  childSafety: ShieldAlert,
  wrongAge: Cake,
  harassment: MessageCircleWarning,
  sexual: EyeOff,
  harm: TriangleAlert,
  spam: Megaphone,
  other: CircleEllipsis,
};
