import type { HomeSummary } from '@bluewren/contract/home';
import type { ComponentType } from 'react';

export const ReminderCard: ComponentType<{ home: HomeSummary }> = () => null;
