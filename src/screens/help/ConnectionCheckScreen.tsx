import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/page/Page';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import {
  checkConnection,
  type ConnectionOutcome,
  type ConnectionReport,
} from '../../services/help/checkConnection';
import { CHECK_STEPS, CheckStepRow, type CheckStep, type StepStatus } from './CheckStepRow';

const stepStatuses: Record<ConnectionOutcome | 'pending', Record<CheckStep, StepStatus>> = {
  pending: { phone: 'pending', server: 'pending', agency: 'pending' },
  phoneOffline: { phone: 'failed', server: 'skipped', agency: 'skipped' },
  serverUnreachable: { phone: 'uncertain', server: 'failed', agency: 'skipped' },
  serverDown: { phone: 'passed', server: 'failed', agency: 'skipped' },
  agencyDown: { phone: 'passed', server: 'passed', agency: 'failed' },
  working: { phone: 'passed', server: 'passed', agency: 'passed' },
};

export function ConnectionCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [report, setReport] = useState<ConnectionReport>();
  const startCheck = useCallback(() => {
    setReport(undefined);
    void checkConnection(services).then(setReport);
  }, [services]);

  useEffect(startCheck, [startCheck]);
  useAnnouncement(report && t(`help.connection.outcomes.${report.outcome}.title`));

  const statuses = stepStatuses[report?.outcome ?? 'pending'];
  return (
    <Page
      title={t('help.connection.title')}
      subtitle={t('help.connection.subtitle')}
      footer={
        <Button
          icon="refresh-cw"
          label={t('help.connection.repeat')}
          isBusy={!report}
          onPress={startCheck}
        />
      }
    >
      <Card>
        {CHECK_STEPS.map((step) => (
          <CheckStepRow key={step} step={step} status={statuses[step]} />
        ))}
      </Card>
      {report && (
        <Notice
          tone={report.outcome === 'working' ? 'success' : 'warning'}
          title={t(`help.connection.outcomes.${report.outcome}.title`)}
          message={t(`help.connection.outcomes.${report.outcome}.message`)}
        />
      )}
      {report?.agencyNotice ? (
        <Notice title={t('help.connection.agencyNotice')} message={report.agencyNotice} />
      ) : null}
    </Page>
  );
}
