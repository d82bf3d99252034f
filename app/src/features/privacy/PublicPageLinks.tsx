import { publicPages } from '@pov/contract';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useOpenPublicPage } from './useOpenPublicPage';

const linkedPages = [
  { name: 'support', icon: LifeBuoy },
  { name: 'childSafety', icon: ShieldCheck },
  { name: 'privacy', icon: Lock },
  { name: 'terms', icon: FileText },
] as const;

export function PublicPageLinks() {
  const openPublicPage = useOpenPublicPage();
  return (
    <Card>
      {linkedPages.map(({ name, icon }) => (
        <ListRow
          key={name}
          role="link"
          icon={icon}
          label={publicPages[name].title}
          onPress={() => openPublicPage(name)}
        />
      ))}
    </Card>
  );
}
