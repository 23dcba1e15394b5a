import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { useTextLayout } from '../../hooks/useTextLayout';
import { createTabNavigationAction, destinations } from '../../navigation/destinations';
import { useUnreadCounts } from '../inbox/useUnreadCounts';
import { tileIcons, type FeatureGroup, type TileId } from './featureGroups';

const WIDTH_PER_COLUMN = 88;

export function FeatureGrid({ group }: { group: FeatureGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCounts: Partial<Record<TileId, number>> = useUnreadCounts();
  const { scaledWidth } = useTextLayout();
  const columnCount = Math.min(4, Math.max(1, Math.floor(scaledWidth / WIDTH_PER_COLUMN)));
  const isList = columnCount === 1;
  return (
    <Card title={t(`home.groups.${group.id}`)}>
      <View style={styles.grid}>
        {group.tileIds.map((tileId) => {
          const label = t(`features.${tileId}`);
          const unreadCount = unreadCounts[tileId] ?? 0;
          return (
            <Touchable
              key={tileId}
              aria-label={unreadCount > 0 ? t('common.withUnread', { label, unreadCount }) : label}
              onPress={() => navigation.dispatch(createTabNavigationAction(destinations[tileId]))}
              style={[styles.tile, isList && styles.listTile, { width: `${100 / columnCount}%` }]}
            >
              <View>
                <IconCircle icon={tileIcons[tileId]} size={46} />
                <CountBadge count={unreadCount} />
              </View>
              <AppText
                variant="caption"
                weight="semibold"
                align={isList ? 'start' : 'center'}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -12, rowGap: 14 },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 3 },
  listTile: { flexDirection: 'row', minHeight: 48, paddingHorizontal: 12, gap: 14 },
  label: { flexShrink: 1 },
});
