import { BuilderScreen } from '../../screens/builder/BuilderScreen';
import { HelpMeChooseScreen } from '../../screens/builder/HelpMeChooseScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type BuilderParamList = {
  Builder: { variantIds?: string; omittedHardware?: string } | undefined;
  HelpMeChoose: undefined;
};

export const builderScreens: ScreenDefinitions<BuilderParamList> = {
  Builder: { component: BuilderScreen, path: 'builder', access: 'public' },
  HelpMeChoose: { component: HelpMeChooseScreen, path: 'help-me-choose', access: 'public' },
};
