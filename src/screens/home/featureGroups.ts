import type { IconName } from '../../components/Icon';
import type { FeatureId } from '../../navigation/destinations';

export type TileId = Exclude<FeatureId, 'home'>;

export interface FeatureGroup {
  id: 'money' | 'family' | 'documents' | 'support';
  tileIds: TileId[];
}

export const tileIcons: Record<TileId, IconName> = {
  payments: 'dollar-sign',
  'income-estimate': 'trending-up',
  advance: 'fast-forward',
  'money-owed': 'pie-chart',
  'child-care': 'smile',
  'payment-card': 'repeat',
  'no-tax-return': 'check-square',
  statements: 'file-text',
  'my-details': 'user',
  'report-change': 'edit-3',
  newborn: 'heart',
  'concession-cards': 'credit-card',
  letters: 'mail',
  messages: 'bell',
  'upload-documents': 'camera',
  vault: 'lock',
  receipts: 'clipboard',
  'service-centres': 'map-pin',
  merchants: 'shopping-bag',
  news: 'book-open',
  help: 'help-circle',
  settings: 'settings',
};

export const featureGroups: FeatureGroup[] = [
  {
    id: 'money',
    tileIds: [
      'payments',
      'income-estimate',
      'advance',
      'money-owed',
      'child-care',
      'payment-card',
      'no-tax-return',
      'statements',
    ],
  },
  { id: 'family', tileIds: ['my-details', 'report-change', 'newborn', 'concession-cards'] },
  { id: 'documents', tileIds: ['letters', 'upload-documents', 'vault', 'receipts'] },
  {
    id: 'support',
    tileIds: ['messages', 'news', 'service-centres', 'merchants', 'help', 'settings'],
  },
];
