import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootParamList, RouteName } from './types';

export type Destination = {
  [Name in RouteName]: { name: Name; params?: RootParamList[Name] };
}[RouteName];

/** The entry screen of each feature. A key is also the path of the feature's `bluewren://` link. */
export const destinations = {
  home: { name: 'Tabs', params: { screen: 'Home' } },
  payments: { name: 'Tabs', params: { screen: 'Payments' } },
  'income-estimate': { name: 'IncomeEstimate' },
  advance: { name: 'Advance' },
  'money-owed': { name: 'Debts' },
  'child-care': { name: 'ChildCare' },
  'payment-card': { name: 'Tabs', params: { screen: 'Cards', params: { section: 'paymentCard' } } },
  'no-tax-return': { name: 'TaxDeclaration' },
  statements: { name: 'Statements' },
  'my-details': { name: 'Details' },
  'report-change': { name: 'ChangeReport' },
  newborn: { name: 'BirthProof' },
  'concession-cards': {
    name: 'Tabs',
    params: { screen: 'Cards', params: { section: 'concession' } },
  },
  letters: { name: 'Tabs', params: { screen: 'Inbox', params: { section: 'letters' } } },
  messages: { name: 'Tabs', params: { screen: 'Inbox', params: { section: 'messages' } } },
  'upload-documents': { name: 'Uploads' },
  vault: { name: 'Vault' },
  receipts: { name: 'Receipts' },
  'service-centres': { name: 'Places', params: { kind: 'serviceCentre' } },
  merchants: { name: 'Places', params: { kind: 'merchant' } },
  news: { name: 'News' },
  help: { name: 'Help' },
  settings: { name: 'Settings' },
} satisfies Record<string, Destination>;

export type FeatureId = keyof typeof destinations;

/** Returns to the destination's screen if it is already in the stack, and pushes it otherwise. */
export function createNavigationAction({ name, params }: Destination): NavigationAction {
  // A nested navigator reacts to its params only when their identity changes.
  return CommonActions.navigate(name, params && { ...params }, { pop: true });
}

/** Like `createNavigationAction`, for a tab to dispatch. It reaches another tab in one render, not two. */
export function createTabNavigationAction(destination: Destination): NavigationAction {
  if (destination.name === 'Tabs' && destination.params?.screen) {
    return CommonActions.navigate(destination.params.screen, destination.params.params);
  }
  return createNavigationAction(destination);
}
