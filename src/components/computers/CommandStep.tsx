import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme';
import { AppText } from '../shared/AppText';
import { CodeBlock } from '../shared/CodeBlock';
import { IconButton } from '../shared/IconButton';

/** A command to run on the computer, with a button that copies it. */
export function CommandStep({
  description,
  command,
}: {
  description: string;
  command: string;
}): ReactElement {
  const { t } = useTranslation(['computers', 'common']);
  const { clipboard } = useServices().device;

  function copyCommand(): void {
    clipboard.setText(command);
    showToast(t('common:copied'));
  }

  return (
    <View style={styles.step}>
      <AppText>{description}</AppText>
      <CodeBlock
        text={command}
        accessory={
          <IconButton
            variant="plain"
            tone="textMuted"
            icon={Copy}
            label={t('install.copy', { command })}
            onPress={copyCommand}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.sm } });
