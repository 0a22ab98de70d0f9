import type { RiderAnswers } from '../../api/builder';
import { BuilderScreen } from '../../screens/builder/BuilderScreen';
import { HelpMeChooseScreen } from '../../screens/builder/HelpMeChooseScreen';
import { SuggestionScreen } from '../../screens/builder/SuggestionScreen';
import type { ScreenDefinitions } from '../screenDefinitions';

export type BuilderParamList = {
  Builder: { variantIds?: string; omittedHardware?: string } | undefined;
  HelpMeChoose: undefined;
  Suggestion: { shoeSize: string; terrain: RiderAnswers['terrain']; budgetKurus?: string };
};

export const builderScreens: ScreenDefinitions<BuilderParamList> = {
  Builder: { component: BuilderScreen, path: 'builder', access: 'public' },
  HelpMeChoose: { component: HelpMeChooseScreen, path: 'help-me-choose', access: 'public' },
  Suggestion: { component: SuggestionScreen, path: 'help-me-choose/suggestion', access: 'public' },
};
