import { PointsScreen } from '../../screens/points/PointsScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type PointsParamList = {
  Points: undefined;
};

export const pointsScreens: ScreenDefinitions<PointsParamList> = {
  Points: { component: PointsScreen, path: 'points', access: 'user' },
};
