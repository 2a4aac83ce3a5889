import { useTranslation } from 'react-i18next';
import PreferencesCard from '../components/color/PreferencesCard.js';
import InstrumentCard from '../components/instrument/InstrumentCard.js';
import WaitingCard from '../components/queue/WaitingCard.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import LinkRow from '../components/ui/LinkRow.js';
import Page from '../components/ui/Page.js';
import Txt from '../components/ui/Txt.js';
import { Routes } from '../constants/routes.js';
import { useInstrument } from '../stores/instrument.js';
import { signOut, useUser } from '../stores/session.js';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const { device } = useInstrument();
  const link = (icon, title, route, params) => (
    <LinkRow icon={icon} title={title} onPress={() => navigation.navigate(route, params)} />
  );
  return (
    <Page>
      <WaitingCard />
      <PreferencesCard title={t('Defaults')} />
      <Card flush>
        {link('keyboard', t('Compare Lab values'), Routes.compare, { pair: [null, null] })}
        {link('science', t('Demo instrument'), Routes.demo)}
        {link('info-outline', t('Data notices'), Routes.notices)}
      </Card>
      {device ? (
        <InstrumentCard title={t('Instrument')} device={device} />
      ) : (
        <Card title={t('Instrument')}>
          <Txt>{t('Not connected')}</Txt>
        </Card>
      )}
      <Card title={t('Account')}>
        <Txt variant="large">{user?.email ?? t('Guest')}</Txt>
        <Txt tone="muted">
          {user
            ? t('Your records live on this phone only. Export them to keep a copy.')
            : t('A guest’s results are temporary. Sign in to keep them.')}
        </Txt>
        {user ? (
          <>
            <Button kind="text" title={t('Sign out')} onPress={signOut} />
            <Button
              kind="text"
              title={t('Delete my account and data')}
              onPress={() => navigation.navigate(Routes.deleteAccount)}
            />
          </>
        ) : (
          <Button
            kind="text"
            title={t('Sign in')}
            onPress={() => navigation.navigate(Routes.signIn)}
          />
        )}
      </Card>
    </Page>
  );
}
