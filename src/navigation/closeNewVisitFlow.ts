import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { RootStackParamList } from './types';

const FLOW_ROUTE_NAMES: string[] = [
  'ChoosePlace',
  'AddPlace',
  'PickOnMap',
  'NewVisit',
] satisfies (keyof RootStackParamList)[];

/** Returns an action that removes every step of the flow, and opens the saved visit if there is one. */
export function closeNewVisitFlow(savedVisitId: string | null) {
  return (state: NavigationState) => {
    const routes = [
      ...state.routes.filter(route => !FLOW_ROUTE_NAMES.includes(route.name)),
      ...(savedVisitId
        ? [{ name: 'VisitDetail', params: { visitId: savedVisitId } }]
        : []),
    ];
    return CommonActions.reset({
      index: routes.length - 1,
      routes,
    } as NavigationState);
  };
}
