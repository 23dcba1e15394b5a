import type { AgencyContacts } from '@bluewren/contract/help';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Touchable } from '../../components/Touchable';
import { useSessionState } from '../../hooks/useSessionState';
import { createNavigationAction, destinations } from '../../navigation/destinations';
import type { Topic } from './topics';
import { useOpenUrl } from './useOpenUrl';

interface TopicAnswerProps {
  topic: Topic;
  contacts: AgencyContacts | undefined;
}

interface TopicCardProps extends TopicAnswerProps {
  isInitiallyExpanded: boolean;
}

function TopicAnswer({ topic, contacts }: TopicAnswerProps): ReactElement {
  const { answer, featureId, urlKey } = topic;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const isUnlocked = useSessionState().status === 'unlocked';
  return (
    <View style={styles.answer}>
      {answer.split('\n').map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {urlKey && contacts && (
        <Button
          variant="outlined"
          icon="external-link"
          label={t(`help.links.${urlKey}`)}
          onPress={() => openUrl(contacts[urlKey], contacts[urlKey])}
        />
      )}
      {featureId && isUnlocked && (
        <Button
          variant="outlined"
          label={t('help.links.feature', { feature: t(`features.${featureId}`) })}
          onPress={() => navigation.dispatch(createNavigationAction(destinations[featureId]))}
        />
      )}
    </View>
  );
}

/** Each card expands on its own: collapsing one above it would move the text being read. */
export function TopicCard({ isInitiallyExpanded, ...answerProps }: TopicCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <ListCard style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText weight="semibold" color={isExpanded ? 'brand' : 'text'} style={styles.question}>
          {answerProps.topic.question}
        </AppText>
        <Icon name={isExpanded ? 'minus' : 'plus'} color="brand" />
      </Touchable>
      {isExpanded && <TopicAnswer {...answerProps} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 16 },
  question: { flex: 1 },
  answer: { gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
});
