import { countDaysBetween, type CalendarDate } from '@bluewren/contract/dates';
import { useTranslation } from 'react-i18next';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import type { Tone } from '../../theme/colors';

export function useDueLabel(dueDate: CalendarDate): { label: string; tone: Tone } {
  const { t } = useTranslation();
  const date = useDateFormatter().formatDate(dueDate, 'dayMonth');
  const remainingDayCount = countDaysBetween(useToday(), dueDate);
  if (remainingDayCount < 0) {
    return { label: t('messages.due.overdue', { date }), tone: 'danger' };
  }
  if (remainingDayCount === 0) {
    return { label: t('messages.due.today'), tone: 'danger' };
  }
  const label =
    remainingDayCount === 1 ? t('messages.due.tomorrow') : t('messages.due.date', { date });
  return { label, tone: 'warning' };
}
