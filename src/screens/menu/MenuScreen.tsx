import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/page/Page';
import { createNavigationAction, destinations } from '../../navigation/destinations';
import type { TabScreenProps } from '../../navigation/types';
import { tileIcons, type TileId } from '../home/featureGroups';
import { LockNowButton } from '../security/LockNowButton';
import { SignOutButton } from '../security/SignOutButton';
import { CustomerCard } from './CustomerCard';
import { MenuTile } from './MenuTile';

const MENU_TILE_IDS: TileId[] = [
  'receipts',
  'vault',
  'upload-documents',
  'service-centres',
  'news',
  'help',
  'settings',
];

export function MenuScreen({ navigation }: TabScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('menu.title')}>
      <CustomerCard onPress={() => navigation.navigate('Details')} />
      <View style={styles.grid}>
        {MENU_TILE_IDS.map((tileId) => (
          <MenuTile
            key={tileId}
            icon={tileIcons[tileId]}
            label={t(`features.${tileId}`)}
            onPress={() => navigation.dispatch(createNavigationAction(destinations[tileId]))}
          />
        ))}
        <MenuTile
          icon="shield"
          label={t('menu.security')}
          onPress={() => navigation.navigate('Security')}
        />
      </View>
      <LockNowButton />
      <SignOutButton />
    </Page>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });
