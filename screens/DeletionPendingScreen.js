import { useTranslation } from 'react-i18next';
import JobStatus from '../components/queue/JobStatus.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { JobType, useJobs } from '../stores/jobs.js';
import { signOut } from '../stores/session.js';

export default function DeletionPendingScreen() {
  const { t } = useTranslation();
  const job = useJobs().find(({ type }) => type === JobType.deleteAccount);
  return (
    <Page>
      <Card title={t('Waiting for the server')}>
        <Txt>
          {t(
            'Your records are locked, and are wiped from this phone as soon as the server confirms. The app keeps trying, even if you sign out.'
          )}
        </Txt>
        {job && <JobStatus job={job} label={t('Deleting the account')} />}
      </Card>
      <Button title={t('Sign out')} onPress={signOut} />
    </Page>
  );
}
