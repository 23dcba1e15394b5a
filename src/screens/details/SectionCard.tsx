import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SummaryRows, type SummaryRow } from '../../components/form/SummaryRows';
import type { DetailsSection } from './sectionRows';

interface SectionCardProps {
  section: DetailsSection;
  /** Null when the agency holds nothing for the section. */
  rows: SummaryRow[] | null;
  onEdit(): void;
}

export function SectionCard({ section, rows, onEdit }: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      title={t(`details.${section}.title`)}
      style={styles.card}
      accessory={
        <Chip
          icon="edit-2"
          label={t('details.update')}
          accessibilityLabel={t(`details.${section}.update`)}
          onPress={onEdit}
        />
      }
    >
      {rows ? (
        <SummaryRows rows={rows} />
      ) : (
        <AppText variant="label" color="mutedText">
          {t('details.notProvided')}
        </AppText>
      )}
    </Card>
  );
}

// The chip's touch target supplies part of the top padding.
const styles = StyleSheet.create({ card: { paddingTop: 10, gap: 8 } });
