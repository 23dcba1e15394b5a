import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useDevice } from '../../hooks/useServices';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const dayPeriod = getDayPeriod(useDevice().clock.getTime().getHours());
  return (
    <View accessible role="heading">
      <AppText color="mutedText">{t(`home.greeting.${dayPeriod}`)}</AppText>
      <AppText variant="title">{name}</AppText>
    </View>
  );
}
