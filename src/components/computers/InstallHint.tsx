import Laptop from 'lucide-react-native/icons/laptop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLoginCommand, INSTALL_COMMAND, OPEN_TAB_COMMAND } from '../../services/agentCommands';
import { useServices } from '../../services/services';
import { sizes } from '../../theme';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { EmptyState } from '../shared/EmptyState';
import { CommandStep } from './CommandStep';

export function InstallHint({ onEnterCode }: { onEnterCode(): void }): ReactElement {
  const { t } = useTranslation('computers');
  const { relayUrl } = useServices();
  return (
    <EmptyState icon={Laptop} title={t('install.title')} message={t('install.message')}>
      <Card style={styles.steps}>
        <CommandStep description={t('install.build')} command={INSTALL_COMMAND} />
        <CommandStep description={t('install.login')} command={getLoginCommand(relayUrl)} />
        <Button label={t('add.enterCode')} onPress={onEnterCode} />
        <CommandStep description={t('install.run')} command={OPEN_TAB_COMMAND} />
      </Card>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ steps: { width: '100%', maxWidth: sizes.formMaxWidth } });
