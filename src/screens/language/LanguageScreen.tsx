import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/page/Page';
import { useServices } from '../../hooks/useServices';
import { languages } from '../../i18n/languages';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const selectedCode = useStore(preferences, (state) => state.languageCode);
  const options = [{ code: null, nativeName: t('language.system') }, ...Object.values(languages)];
  return (
    <Page title={t('language.title')} subtitle={t('language.subtitle')}>
      <Card>
        <View role="radiogroup" aria-label={t('language.title')}>
          {options.map(({ code, nativeName }) => (
            <ChoiceRow
              key={code}
              role="radio"
              label={nativeName}
              isChecked={code === selectedCode}
              onPress={() => preferences.setState({ languageCode: code })}
            />
          ))}
        </View>
      </Card>
      <Notice message={t('language.notice')} />
    </Page>
  );
}
