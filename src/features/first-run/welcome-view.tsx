import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FirstRunRestoreButtons } from '@/features/backup/first-run-restore-buttons';
import { type Language, LANGUAGE_NAMES, LANGUAGES } from '@/i18n/language';
import { usePreferences } from '@/services/preferences';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme/create-styles';
import { SPACING } from '@/ui/theme/metrics';
import { useToast } from '@/ui/toast';

import { FieldIllustration } from './field-illustration';

const HIGHLIGHTS = [
  { key: 'books', icon: BookOpen, tint: 'green' },
  { key: 'labour', icon: Users, tint: 'violet' },
  { key: 'privacy', icon: ShieldCheck, tint: 'blue' },
] as const;

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function WelcomeView({ onStart }: { onStart: () => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { showToast } = useToast();
  const { language, setPreference } = usePreferences();

  function selectLanguage(newLanguage: Language): void {
    setPreference('language', newLanguage).catch(() =>
      showToast({ tone: 'error', message: t('errors.saveFailed') }),
    );
  }

  const footer = (
    <>
      <Button label={t('firstRun.welcome.start')} onPress={onStart} />
      <FirstRunRestoreButtons />
    </>
  );
  return (
    <Screen isEdgeToEdge isFooterPlain footer={footer}>
      <View style={[styles.hero, { paddingTop: insets.top + SPACING.xl }]}>
        <View style={styles.logo}>
          <Icon icon={Sprout} size={36} color="onAccent" />
        </View>
        <Text variant="title" color="onHeader" role="heading">
          {t('firstRun.welcome.title')}
        </Text>
        <View style={styles.illustration}>
          <FieldIllustration />
        </View>
      </View>
      <SegmentedControl
        label={t('firstRun.welcome.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={selectLanguage}
      />
      {HIGHLIGHTS.map(({ key, icon, tint }) => (
        <ListRow
          key={key}
          title={t(`firstRun.welcome.${key}.title`)}
          subtitle={t(`firstRun.welcome.${key}.message`)}
          leading={<IconBadge icon={icon} tint={tint} />}
        />
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  hero: {
    flexGrow: 1,
    overflow: 'hidden',
    gap: spacing.lg,
    marginHorizontal: -spacing.screen,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.header,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
  },
  illustration: { flexGrow: 1, minHeight: 88, marginHorizontal: -spacing.xl, marginTop: -spacing.lg },
  logo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.accent,
  },
}));
