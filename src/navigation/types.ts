import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place, PlaceInput, VisitPlace } from '../domain/types';

export type PaywallReason =
  'visitLimit' | 'map' | 'insights' | 'export' | 'settings';

export type TabParamList = {
  Places: undefined;
  Map: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  /** `matchedVisitIds` are the visits that a search matched, which are shown first. */
  PlaceDetail: { placeId: string; matchedVisitIds?: string[] };
  PlaceDishes: { placeId: string };
  EditPlace: { placeId: string; pickedPlace?: PlaceInput };
  MergePlace: { placeId: string };

  VisitDetail: { visitId: string };
  EditVisit: { visitId: string; chosenPlace?: Pick<Place, 'id' | 'name'> };
  MoveVisit: { visitId: string; placeId: string };

  ChoosePlace: { isDraftPlaceDeleted: boolean } | undefined;
  AddPlace: { name: string } | undefined;
  NewVisit: { place: VisitPlace };

  PickOnMap:
    | { purpose: 'newVisit' }
    /** Returns to EditPlace with `pickedPlace`, and saves nothing. */
    | { purpose: 'editPlace'; placeId: string; place: PlaceInput }
    /** Saves the pin to the place, then goes back. */
    | { purpose: 'addPin'; placeId: string; place: PlaceInput };
  /** `year` is null for all years. */
  UnpinnedPlaces: { year: number | null };
  ClusterPlaces: { year: number | null; placeIds: string[] };

  YearExport: { year: number };

  Paywall: { reason: PaywallReason };
  Privacy: undefined;
  Terms: undefined;
  DeleteAllData: undefined;
  RestoreBackup: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
