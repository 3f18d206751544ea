import ExternalLink from 'lucide-react-native/icons/external-link';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useServices } from '../../services/services';
import { Icon } from '../shared/Icon';
import { ListRow } from '../shared/ListRow';

export function PrivacyPolicyRow({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('settings');
  const { systemLinks } = useServices().device;
  return (
    <ListRow
      icon={Shield}
      tone="textMuted"
      title={t('privacyPolicy')}
      accessory={<Icon glyph={ExternalLink} tone="textMuted" />}
      onPress={() => systemLinks.openInBrowser(url).catch(showErrorToast)}
    />
  );
}
