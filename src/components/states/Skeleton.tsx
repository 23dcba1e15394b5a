import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECTION_GAP } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { Card } from '../Card';

const LINE_WIDTHS = ['45%', '85%', '65%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().neutralTint;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width, backgroundColor }]} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SECTION_GAP },
  line: { height: 18, borderRadius: 9 },
});
