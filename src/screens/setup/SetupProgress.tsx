import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../theme/theme';

const STEP_NUMBERS = [1, 2] as const;

export function SetupProgress({ step }: { step: (typeof STEP_NUMBERS)[number] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.progress}>
      <AppText variant="label" weight="semibold" color="mutedText">
        {t('registration.step', { step, stepCount: STEP_NUMBERS.length })}
      </AppText>
      <View style={styles.segments}>
        {STEP_NUMBERS.map((stepNumber) => (
          <View
            key={stepNumber}
            style={[
              styles.segment,
              { backgroundColor: stepNumber <= step ? palette.brand : palette.divider },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 8 },
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
