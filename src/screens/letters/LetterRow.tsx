import type { Letter } from '@bluewren/contract/letters';
import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListCard } from '../../components/ListCard';
import { Pill } from '../../components/Pill';
import { useTextLayout } from '../../hooks/useTextLayout';

interface LetterRowProps {
  letter: Letter;
  dateText: string;
  isDownloaded: boolean;
}

export const LetterRow: ComponentType<LetterRowProps> = memo(function LetterRow({
  letter,
  dateText,
  isDownloaded,
}: LetterRowProps): ReactElement {
  const { t } = useTranslation();
  const { isStacked } = useTextLayout();
  const navigation = useNavigation();
  const isUnread = !letter.read;
  const labelParts = [
    isUnread && t('letters.unread'),
    letter.subject,
    dateText,
    isDownloaded && t('files.onPhone'),
  ];
  return (
    <ListCard
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Letter', { letter })}
      style={styles.row}
    >
      {!isStacked && (
        <IconCircle icon={isUnread ? 'mail' : 'file-text'} tone={isUnread ? 'brand' : 'neutral'} />
      )}
      <View style={styles.text}>
        <AppText weight={isUnread ? 'bold' : 'medium'}>{letter.subject}</AppText>
        <View style={styles.details}>
          <AppText variant="label" color="mutedText">
            {dateText}
          </AppText>
          {isUnread && <Pill label={t('letters.unread')} />}
          {isDownloaded && <Pill label={t('files.onPhone')} tone="success" />}
        </View>
      </View>
      <Icon name="chevron-right" />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
