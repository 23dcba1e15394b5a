import { isCardExpired, type ConcessionCard } from '@bluewren/contract/concessionCards';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { useToday } from '../../hooks/useToday';
import { gradients } from '../../theme/colors';
import { CardFace } from './CardFace';

interface ConcessionCardFaceProps extends PropsWithChildren {
  card: ConcessionCard;
  isFullScreen?: boolean;
}

const appearancesByStatus = {
  current: { gradient: gradients.teal, tone: 'success' },
  expired: { gradient: gradients.slate, tone: 'danger' },
} as const;

/** Expiry is judged by the phone's date, so that it is correct offline and in every time zone. */
export function ConcessionCardFace({
  card,
  isFullScreen = false,
  children,
}: ConcessionCardFaceProps): ReactElement {
  const { t } = useTranslation();
  const status = isCardExpired(card, useToday()) ? 'expired' : 'current';
  const { gradient, tone } = appearancesByStatus[status];
  return (
    <CardFace
      gradient={gradient}
      title={card.cardType}
      isPageTitle={isFullScreen}
      statusPill={<Pill tone={tone} label={t(`cards.status.${status}`)} />}
      style={isFullScreen && styles.fullScreen}
    >
      {children}
    </CardFace>
  );
}

const styles = StyleSheet.create({ fullScreen: { flexGrow: 1, gap: 24 } });
