import { CartComparisonScreen } from './cart/CartComparisonScreen';
import { NewCartItemScreen } from './cart/NewCartItemScreen';
import { CircleInviteScreen } from './CircleInviteScreen';
import { CircleCartScreen, CirclePollsScreen, CircleScreen } from './CircleScreen';
import { CirclesScreen } from './CirclesScreen';
import { NewCircleScreen } from './NewCircleScreen';
import { NewPollScreen } from './polls/NewPollScreen';
import { CircleSettingsScreen } from './settings/CircleSettingsScreen';

export const circleScreens = {
  circles: CirclesScreen,
  newCircle: NewCircleScreen,
  circle: CircleScreen,
  circlePolls: CirclePollsScreen,
  circleCart: CircleCartScreen,
  circleSettings: CircleSettingsScreen,
  circleInvite: CircleInviteScreen,
  newPoll: NewPollScreen,
  newCartItem: NewCartItemScreen,
  cartComparison: CartComparisonScreen,
};
