import { AskScreen } from './AskScreen';
import { OwnAsksScreen, VotedAsksScreen } from './AskListScreens';
import { NewAskScreen } from './compose/NewAskScreen';

export const askScreens = {
  newAsk: NewAskScreen,
  ask: AskScreen,
  ownAsks: OwnAsksScreen,
  votedAsks: VotedAsksScreen,
};
