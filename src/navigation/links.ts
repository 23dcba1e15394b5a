import type { PushMessage } from '@bluewren/contract/push';
import { destinations, type Destination, type FeatureId } from './destinations';

/** An optional `bluewren:` scheme, a path, and an ignored query or fragment. */
const LINK_PATTERN = /^(?:bluewren:\/*|\/)?(\w[\w /-]*)(?:[?#].*)?$/i;
const MESSAGE_PATH_PATTERN = /^messages\/([\w-]+)\/?$/i;

const featureIdsByAlias: Record<string, FeatureId> = {
  'advance-payment': 'advance',
  cards: 'concession-cards',
  debts: 'money-owed',
  details: 'my-details',
  inbox: 'messages',
  'income-management': 'payment-card',
  'managed-account': 'payment-card',
  'report-a-change': 'report-change',
  'secure-vault': 'vault',
  uploads: 'upload-documents',
};

function normalizePath(path: string): string {
  return path.toLowerCase().replace(/[ _-]|\/$/g, '');
}

const featureIdsByPath = new Map<string, FeatureId>([
  ...Object.keys(destinations).map((id) => [normalizePath(id), id as FeatureId] as const),
  ...Object.entries(featureIdsByAlias).map(([alias, id]) => [normalizePath(alias), id] as const),
]);

/** The path of an app link, or an empty string for any other address. */
function extractPath(link: string): string {
  return LINK_PATTERN.exec(link.trim())?.[1] ?? '';
}

/** The feature that `link` names, whatever its case and word separators. */
export function findLinkedFeature(link: string | null): FeatureId | undefined {
  return link === null ? undefined : featureIdsByPath.get(normalizePath(extractPath(link)));
}

/** The feature that a message leads to. A link to the list of messages leads nowhere new. */
export function findMessageFeature(link: string | null): FeatureId | undefined {
  const featureId = findLinkedFeature(link);
  return featureId === 'messages' ? undefined : featureId;
}

/** The screen that a message links to, or the message itself when its link names no screen. */
export function resolveMessageLink({ messageId, link }: PushMessage): Destination {
  const featureId = findMessageFeature(link);
  return featureId ? destinations[featureId] : { name: 'Message', params: { messageId } };
}

/** Maps `bluewren://my-details` or `bluewren://messages/<id>` to its screen. */
export function resolveLink(link: string): Destination | undefined {
  const messageId = MESSAGE_PATH_PATTERN.exec(extractPath(link))?.[1];
  if (messageId) {
    return { name: 'Message', params: { messageId } };
  }
  const featureId = findLinkedFeature(link);
  return featureId && destinations[featureId];
}
