import { PointHistoryScreen } from './PointHistoryScreen';

export const pointScreens = { pointHistory: PointHistoryScreen };
