import type { PhoneLine } from '@bluewren/contract/help';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Skeleton } from '../../components/states/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useTextLayout } from '../../hooks/useTextLayout';
import { usePalette } from '../../theme/theme';
import type { AgencyContactsState } from './useAgencyContacts';
import { useOpenUrl } from './useOpenUrl';

/** Without it, the groups of a phone number are reversed in a right-to-left layout. */
const LEFT_TO_RIGHT_MARK = '\u200e';

function PhoneLineRow({ line: { name, number, hours } }: { line: PhoneLine }): ReactElement {
  const { t } = useTranslation();
  const borderTopColor = usePalette().divider;
  const { isStacked } = useTextLayout();
  const openUrl = useOpenUrl();
  return (
    <Touchable
      aria-label={[t('help.contact.call', { name, number }), hours].filter(Boolean).join(', ')}
      onPress={() => openUrl(`tel:${number.replace(/[^\d+]/g, '')}`, number)}
      style={[styles.row, { borderTopColor }]}
    >
      <View style={styles.text}>
        <AppText weight="semibold">{name}</AppText>
        <AppText variant="heading" color="brand">
          {LEFT_TO_RIGHT_MARK + number}
        </AppText>
        {hours !== null && (
          <AppText variant="label" color="mutedText">
            {hours}
          </AppText>
        )}
      </View>
      {!isStacked && <IconCircle icon="phone" />}
    </Touchable>
  );
}

export function ContactCard({
  contacts,
  hasFailed,
  reloadContacts,
}: AgencyContactsState): ReactElement {
  const { t } = useTranslation();
  if (!contacts && !hasFailed) {
    return <Skeleton cardCount={1} />;
  }
  return (
    <Card title={t('help.contact.title')}>
      <AppText color="mutedText">
        {t(contacts ? 'help.contact.message' : 'help.contact.unavailable')}
      </AppText>
      {contacts ? (
        contacts.phoneLines.map((line) => <PhoneLineRow key={line.id} line={line} />)
      ) : (
        <Button
          variant="outlined"
          icon="refresh-cw"
          label={t('common.tryAgain')}
          onPress={reloadContacts}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 12, borderTopWidth: 1 },
  text: { flex: 1 },
});
