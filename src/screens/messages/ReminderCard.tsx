import type { HomeSummary } from '@bluewren/contract/home';
import type { Reminder } from '@bluewren/contract/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { NavigationRow } from '../../components/NavigationRow';
import { createNavigationAction } from '../../navigation/destinations';
import { resolveMessageLink } from '../../navigation/links';
import { useDueLabel } from './useDueLabel';

function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useNavigation();
  const { label, tone } = useDueLabel(reminder.dueDate);
  const destination = resolveMessageLink({ messageId: reminder.id, link: reminder.link });
  return (
    <NavigationRow
      icon="bell"
      tone={tone}
      title={reminder.title}
      subtitle={label}
      onPress={() => navigation.dispatch(createNavigationAction(destination))}
    />
  );
}

/** The most pressing reminder, if there is one. */
export function ReminderCard({ home }: { home: HomeSummary }): ReactElement | null {
  return home.reminder && <ReminderRow reminder={home.reminder} />;
}
