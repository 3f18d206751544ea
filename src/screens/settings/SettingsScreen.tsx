import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import { Page, type PageProps, usePageContentStyle } from '../../components/layout/Page';
import { DeleteAccountRow } from '../../components/settings/DeleteAccountRow';
import { FontSizeCard } from '../../components/settings/FontSizeCard';
import { LockRow } from '../../components/settings/LockRow';
import { NotificationsRow } from '../../components/settings/NotificationsRow';
import { OtherPhones } from '../../components/settings/OtherPhones';
import { PrivacyPolicyRow } from '../../components/settings/PrivacyPolicyRow';
import { QueryRowGroup } from '../../components/settings/QueryRowGroup';
import { SignOutRow } from '../../components/settings/SignOutRow';
import { AppText } from '../../components/shared/AppText';
import { ListRow } from '../../components/shared/ListRow';
import { RowGroup } from '../../components/shared/RowGroup';
import { SectionCaption } from '../../components/shared/SectionCaption';
import { useServices } from '../../services/services';
import { spacing } from '../../theme';

export function SettingsScreen({ onBack }: Pick<PageProps, 'onBack'>): ReactElement {
  const { t } = useTranslation('settings');
  const { device, relayUrl } = useServices();
  const { appVersion, privacyPolicyUrl } = device.deviceInfo;
  const server = relayUrl.replace(/^https?:\/\//, '');
  return (
    <Page title={t('title')} caption={t('caption')} onBack={onBack}>
      <ScrollView contentContainerStyle={usePageContentStyle()}>
        <QueryRowGroup
          query={useAccount()}
          errorTitle={t('account.loadFailed')}
          renderRows={account => (
            <ListRow
              icon={UserRound}
              title={account.email ?? t('account.apple')}
              description={t('account.signedIn', { server })}
            />
          )}
        />
        <SectionCaption title={t('thisPhone')} />
        <RowGroup>
          <LockRow />
          <NotificationsRow />
        </RowGroup>
        <SectionCaption title={t('terminal')} />
        <FontSizeCard />
        <SectionCaption title={t('phones.title')} />
        <OtherPhones />
        <SectionCaption title={t('account.title')} />
        <RowGroup>
          {privacyPolicyUrl !== null && <PrivacyPolicyRow url={privacyPolicyUrl} />}
          <SignOutRow />
          <DeleteAccountRow />
        </RowGroup>
        <AppText variant="monospaceSmall" tone="textMuted" isCentered style={styles.version}>
          {t('version', { version: appVersion })}
        </AppText>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ version: { marginTop: spacing.md } });
