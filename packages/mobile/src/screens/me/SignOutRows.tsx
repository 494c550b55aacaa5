// Signing out this phone, or all the others.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useConfirm } from '../../hooks/useConfirm';
import { useRuntime } from '../../hooks/useRuntime';
import { useSignOutOthersMutation } from '../../services/api/auth';

export function SignOutRows() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runtime = useRuntime();
  const [signOutOthers, others] = useSignOutOthersMutation();
  const [leaving, setLeaving] = useState(false);

  async function onSignOutOthers() {
    if (await confirm(t('me.signOutOthers.confirm', { returnObjects: true })))
      await signOutOthers();
  }

  async function onSignOut() {
    if (!(await confirm(t('me.signOut.confirm', { returnObjects: true }))))
      return;
    setLeaving(true);
    await runtime.signOut();
  }

  return (
    <>
      <Section>
        <Row
          icon={Smartphone}
          title={t('me.signOutOthers.title')}
          detail={t('me.signOutOthers.detail')}
          trailing={null}
          disabled={others.isLoading}
          onPress={() => void onSignOutOthers()}
        />
        <Row
          icon={LogOut}
          color="danger"
          title={t(leaving ? 'me.signOut.busy' : 'me.signOut.title')}
          disabled={leaving}
          onPress={() => void onSignOut()}
        />
      </Section>
      {others.isSuccess && (
        <Banner
          tone="success"
          icon={CircleCheck}
          title={t('me.signOutOthers.done')}
        />
      )}
      <ErrorBanner error={others.error} />
    </>
  );
}
