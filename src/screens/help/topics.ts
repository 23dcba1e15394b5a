import type { TFunction } from 'i18next';
import type { FeatureId } from '../../navigation/destinations';
import type { SearchableAnswer } from '../../services/help/searchAnswers';

export const TOPIC_CATEGORIES = ['signIn', 'money', 'forms', 'app', 'safety'] as const;
export type TopicCategory = (typeof TOPIC_CATEGORIES)[number];

interface TopicDefinition {
  category: TopicCategory;
  /** The screen that the answer offers to open, once the customer is signed in. */
  featureId?: Exclude<FeatureId, 'home'>;
  /** The agency's web page that the answer offers to open. */
  urlKey?: 'registrationUrl' | 'passwordResetUrl';
}

const topicDefinitions = {
  findCrn: { category: 'signIn' },
  notRegistered: { category: 'signIn', urlKey: 'registrationUrl' },
  forgotPassword: { category: 'signIn', urlKey: 'passwordResetUrl' },
  notRecognised: { category: 'signIn', urlKey: 'passwordResetUrl' },
  forgotPin: { category: 'signIn' },
  paymentMissing: { category: 'money', featureId: 'payments' },
  paymentChanged: { category: 'money', featureId: 'payments' },
  hardship: { category: 'money', featureId: 'service-centres' },
  advanceUnavailable: { category: 'money', featureId: 'advance' },
  transferRefused: { category: 'money', featureId: 'payment-card' },
  cardExpired: { category: 'money', featureId: 'concession-cards' },
  formOutcome: { category: 'forms', featureId: 'receipts' },
  estimateMistake: { category: 'forms', featureId: 'income-estimate' },
  childCareClaim: { category: 'forms', featureId: 'child-care' },
  uploadWaiting: { category: 'forms', featureId: 'upload-documents' },
  fileRefused: { category: 'forms', featureId: 'upload-documents' },
  offline: { category: 'app' },
  noNotifications: { category: 'app', featureId: 'settings' },
  permissionDenied: { category: 'app' },
  language: { category: 'app', featureId: 'settings' },
  sharedPhone: { category: 'safety' },
  lostPhone: { category: 'safety', urlKey: 'passwordResetUrl' },
  unknownChange: { category: 'safety', featureId: 'my-details', urlKey: 'passwordResetUrl' },
} satisfies Record<string, TopicDefinition>;

export type TopicId = keyof typeof topicDefinitions;

export interface Topic extends TopicDefinition, SearchableAnswer {
  id: TopicId;
}

export function listTopics(t: TFunction): Topic[] {
  return (Object.keys(topicDefinitions) as TopicId[]).map((id) => ({
    ...topicDefinitions[id],
    id,
    question: t(`help.topics.${id}.question`),
    answer: t(`help.topics.${id}.answer`),
    // A getter, because only a search reads it.
    get keywords(): string {
      // The agency writes in English, so its terms are searchable in every language.
      return [
        t(`help.topics.${id}.keywords`),
        t(`help.topics.${id}.keywords`, { lng: 'en' }),
        t(`help.topics.${id}.question`, { lng: 'en' }),
      ].join(' ');
    },
  }));
}
