import {
  createNavigatorFactory,
  StackActions,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type TypedNavigator,
} from '@react-navigation/native';
import type { StackTypeBag } from '@react-navigation/stack';
import type { ComponentProps, ReactElement } from 'react';
import { Fill } from '@/components/layout';
import { TabBar, type TabItem } from '@/components/TabBar';

type Props = ComponentProps<StackTypeBag['Navigator']> & { tabs: TabItem<string>[] };

/**
 * A stack of one screen, without the cards and animations that make a stack slow to mount. Sections replace one
 * another, so that only one redraws on an edit and a changed form can ask before it goes.
 */
function SectionNavigator({ tabs, ...options }: Props): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(StackRouter, options);
  const { key, name } = state.routes[state.index];
  return (
    <NavigationContent>
      <Fill key={key}>{descriptors[key].render()}</Fill>
      <TabBar
        tabs={tabs}
        current={name}
        onSelect={(next) => navigation.dispatch(StackActions.replace(next))}
      />
    </NavigationContent>
  );
}

export const createSectionNavigator = <Routes extends ParamListBase>(): TypedNavigator<
  Omit<StackTypeBag<Routes>, 'Navigator'> & { Navigator: typeof SectionNavigator }
> => createNavigatorFactory(SectionNavigator)();
