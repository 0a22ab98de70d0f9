import type { ComponentType } from 'react';

export type ScreenAccess = 'public' | 'user' | 'staff';

interface ScreenDefinition<Params> {
  component: ComponentType<{ route: { params: Params } }>;
  /** The deep link path. Parameters are strings; those that the path does not name go in the query string. */
  path: string;
  access: ScreenAccess;
}

export type ScreenDefinitions<ParamList> = { [Name in keyof ParamList]: ScreenDefinition<ParamList[Name]> };
