import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import type { Tone } from '../../theme/colors';

export const CHECK_STEPS = ['phone', 'server', 'agency'] as const;
export type CheckStep = (typeof CHECK_STEPS)[number];
export type StepStatus = 'pending' | 'passed' | 'uncertain' | 'failed' | 'skipped';

interface CheckStepRowProps {
  step: CheckStep;
  status: StepStatus;
}

const stepIcons: Record<CheckStep, IconName> = {
  phone: 'smartphone',
  server: 'cloud',
  agency: 'briefcase',
};

const statusStyles: Record<StepStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'brand', icon: 'more-horizontal' },
  passed: { tone: 'success', icon: 'check-circle' },
  uncertain: { tone: 'warning', icon: 'help-circle' },
  failed: { tone: 'danger', icon: 'x-circle' },
  skipped: { tone: 'neutral', icon: 'minus-circle' },
};

export function CheckStepRow({ step, status }: CheckStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = statusStyles[status];
  return (
    <View accessible>
      <RowContent
        icon={stepIcons[step]}
        tone={tone}
        title={t(`help.connection.steps.${step}`)}
        subtitle={t(`help.connection.statuses.${status}`)}
        trailing={<Icon name={icon} size={22} color={tone} />}
      />
    </View>
  );
}
