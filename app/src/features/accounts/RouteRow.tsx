import { useNavigation } from '../../navigation/navigation';
import type { Route } from '../../navigation/routes';
import type { IconSource } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import type { ColorName } from '../../ui/theme';

interface RouteRowProps {
  icon: IconSource;
  label: string;
  detail?: string;
  color?: ColorName;
  route: Route;
}

/** A menu row that opens a screen. */
export function RouteRow({ route, ...props }: RouteRowProps) {
  const { openScreen } = useNavigation();
  return <ListRow {...props} onPress={() => openScreen(route)} />;
}
