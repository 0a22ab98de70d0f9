import type { StackParamList, TabParamList } from './routes';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface by name.
    interface RootParamList extends StackParamList {}
  }
  /** The tabs declared in navigation/, which screens cannot import. */
  type TabRouteParams = TabParamList;
}
