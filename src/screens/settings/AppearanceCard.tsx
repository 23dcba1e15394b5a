import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { useServices } from '../../hooks/useServices';
import type { Appearance } from '../../services/preferences';

const APPEARANCES: Appearance[] = ['system', 'light', 'dark'];

export function AppearanceCard(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const selectedAppearance = useStore(preferences, (state) => state.appearance);
  const title = t('settings.appearance.title');
  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title}>
        {APPEARANCES.map((appearance) => (
          <ChoiceRow
            key={appearance}
            role="radio"
            label={t(`settings.appearance.${appearance}`)}
            isChecked={appearance === selectedAppearance}
            onPress={() => preferences.setState({ appearance })}
          />
        ))}
      </View>
    </Card>
  );
}
