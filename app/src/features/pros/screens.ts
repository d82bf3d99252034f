import { ProAnswerScreen } from './ProAnswerScreen';
import { ProPickerScreen } from './ProPickerScreen';
import { ProRequestsScreen } from './ProRequestsScreen';

export const proScreens = {
  proPicker: ProPickerScreen,
  proRequests: ProRequestsScreen,
  proAnswer: ProAnswerScreen,
};
