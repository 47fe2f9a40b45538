import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {palette} from '@shared/constants/theme.config';
import {usePendingDestination} from '@shared/hooks/usePendingDestination';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {shallowEqual} from 'react-redux';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: palette.page},
};

/** Hosts one stack, and opens the pending destination if that stack has its screen. */
export function StackContainer({children}: PropsWithChildren): ReactNode {
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [destination, setDestination] = usePendingDestination();

  useEffect(() => {
    if (
      !isReady ||
      !destination ||
      !navigation.getRootState()?.routeNames.includes(destination.name)
    ) {
      return;
    }
    const route = navigation.getCurrentRoute();
    if (
      route?.name !== destination.name ||
      !shallowEqual(route.params, destination.params)
    ) {
      navigation.dispatch(
        StackActions.push(destination.name, destination.params),
      );
    }
    setDestination(null);
  }, [navigation, isReady, destination, setDestination]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}>
      {children}
    </NavigationContainer>
  );
}
