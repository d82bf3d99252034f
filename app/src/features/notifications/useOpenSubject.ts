import { errors, type Notification } from '@pov/contract';
import { useNavigation } from '../../navigation/navigation';
import { parseLinkPath } from '../../navigation/parseLink';
import { useShowToast } from '../../ui/Toast';

/** Returns the function that opens a notification's subject, or says that it is gone. */
export function useOpenSubject(): (notification: Notification) => void {
  const { openScreen } = useNavigation();
  const showToast = useShowToast();
  return ({ link }) => {
    const route = parseLinkPath(link ?? '');
    if (route) openScreen(route);
    else showToast(errors.not_found.message);
  };
}
