import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/ui/empty-state';
import { createStyles } from '@/ui/theme/create-styles';

type FailureScreenProps = {
  failure: 'cannotOpen' | 'databaseTooNew' | 'unexpected';
  onRetry: () => void;
  onRestore?: () => void;
};

/** Replaces the whole app, so it depends on neither the router nor the database. */
export function FailureScreen({ failure, onRetry, onRestore }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          tone="warning"
          icon={TriangleAlert}
          title={t(`shell.${failure}.title`)}
          message={t(`shell.${failure}.message`)}
          action={{ label: t('common.retry'), onPress: onRetry }}
          secondaryAction={onRestore && { label: t('restore.backup.title'), onPress: onRestore }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.sm },
}));
