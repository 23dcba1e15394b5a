import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListCard } from '../../components/ListCard';
import { useTextLayout } from '../../hooks/useTextLayout';

interface MenuTileProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function MenuTile({ icon, label, onPress }: MenuTileProps): ReactElement {
  const { isStacked } = useTextLayout();
  return (
    <ListCard onPress={onPress} style={[styles.tile, { flexBasis: isStacked ? '100%' : '40%' }]}>
      <IconCircle icon={icon} size={44} />
      <AppText variant="label" weight="semibold" align="center">
        {label}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 8 },
});
