import { useNavigation, useRoute } from '@react-navigation/native';
import { useDeferredValue, useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { ScreenProps, StackParamList } from './routes';

/**
 * Holds a page's parameters as state. A change reaches the route only after the background render,
 * because a change of the route renders every navigator.
 */
export function usePageParams<Name extends keyof StackParamList>() {
  const navigation = useNavigation();
  const routeParams = useRoute<ScreenProps<Name>['route']>().params;
  const [params, setParams] = useState(routeParams);
  const deferredParams = useDeferredValue(params);

  const [lastRouteParams, setLastRouteParams] = useState(routeParams);
  if (routeParams !== lastRouteParams) {
    setLastRouteParams(routeParams);
    // The hook's own write can arrive after the next press, and must not revert it.
    if (!shallow(routeParams, deferredParams)) setParams(routeParams);
  }

  const updateRoute = useEffectEvent(() => {
    if (!shallow(routeParams, deferredParams)) navigation.replaceParams(deferredParams);
  });
  useEffect(() => updateRoute(), [deferredParams]);

  return [params, setParams] as const;
}
