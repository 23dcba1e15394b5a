import type { CalendarDate } from '@bluewren/contract/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useDueLabel } from './useDueLabel';

interface ReminderPillProps {
  dueDate: CalendarDate;
  isCompleted: boolean;
}

export function ReminderPill({ dueDate, isCompleted }: ReminderPillProps): ReactElement {
  const { t } = useTranslation();
  const dueLabel = useDueLabel(dueDate);
  return isCompleted ? (
    <Pill label={t('messages.completed')} tone="success" />
  ) : (
    <Pill {...dueLabel} />
  );
}
