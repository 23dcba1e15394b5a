import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useToast } from '../../components/overlays/ToastProvider';
import { Page } from '../../components/page/Page';
import { RowContent } from '../../components/RowContent';
import { useDevice } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/types';
import { fitRegion } from '../../services/places/mapRegion';
import { MapPanel } from './MapPanel';
import { NumberPin } from './markers';
import { getAddressLines } from './placeText';

export function PlaceDetailScreen({ route }: ScreenProps<'PlaceDetail'>): ReactElement {
  const { place, pinNumber } = route.params;
  const { t } = useTranslation();
  const { system } = useDevice();
  const showToast = useToast();
  const addressLines = getAddressLines(place);

  function copyAddress(): void {
    system.copyText(addressLines.join(', '));
    showToast(t('places.detail.copied'));
  }

  return (
    <Page
      title={place.name}
      subtitle={t(`places.${place.kind}.detailSubtitle`)}
      footer={<Button icon="copy" label={t('places.detail.copy')} onPress={copyAddress} />}
    >
      <MapPanel
        isInteractive
        label={t('places.detail.map', { name: place.name })}
        height={300}
        region={fitRegion([place])}
        markers={[{ id: place.id, position: place, view: <NumberPin pinNumber={pinNumber} /> }]}
      />
      <Card>
        <RowContent
          icon="map-pin"
          title={t('places.detail.address')}
          subtitle={addressLines.join('\n')}
        />
        <RowContent
          icon="clock"
          title={t('places.detail.hours')}
          subtitle={place.hours ?? t('places.detail.noHours')}
        />
        {place.category !== null && (
          <RowContent icon="tag" title={t('places.category')} subtitle={place.category} />
        )}
      </Card>
    </Page>
  );
}
