import { reportTargetNouns } from '@pov/contract';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import type { MenuAction } from '../../ui/dialogs';
import { useSheet } from '../../ui/Sheet';
import { useConfirmBlock } from '../blocks/useConfirmBlock';
import { ReportReasons } from './ReportReasons';
import type { SafetyTarget } from './SafetyTarget';

/** Returns the function that builds a menu's "Report" and "Block" actions for another user's content. */
export function useSafetyActions(): (target: SafetyTarget) => MenuAction[] {
  const { showSheet } = useSheet();
  const confirmBlock = useConfirmBlock();

  return (target) => {
    const noun = reportTargetNouns[target.targetType];
    return [
      {
        label: `Report ${noun}`,
        icon: Flag,
        isDestructive: true,
        onPress: () =>
          showSheet(`What's wrong with this ${noun}?`, <ReportReasons target={target} />),
      },
      {
        label: `Block ${target.author.displayName}`,
        icon: Ban,
        isDestructive: true,
        onPress: () => confirmBlock(target.author),
      },
    ];
  };
}
