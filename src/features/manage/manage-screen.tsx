import { type Href, router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileDown from 'lucide-react-native/icons/file-down';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/ui/card';
import type { IconComponent } from '@/ui/icon';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SectionHeader } from '@/ui/section-header';
import type { TintName } from '@/ui/theme/colors';

import { MasterTiles } from './master-tiles';

type ManageEntry = { title: string; subtitle: string; icon: IconComponent; tint: TintName; href: Href };

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const entries: ManageEntry[] = [
    {
      title: t('reconciliation.title'),
      subtitle: t('reconciliation.manageHint'),
      icon: CheckCheck,
      tint: 'teal',
      href: '/reconcile',
    },
    {
      title: t('import.title'),
      subtitle: t('import.manageHint'),
      icon: FileDown,
      tint: 'teal',
      href: '/import',
    },
    {
      title: t('backup.title'),
      subtitle: t('backup.manageSubtitle'),
      icon: ShieldCheck,
      tint: 'green',
      href: '/backup',
    },
    {
      title: t('settings.title'),
      subtitle: t('settings.summary'),
      icon: Settings,
      tint: 'slate',
      href: '/settings',
    },
  ];
  return (
    <Screen title={t('manage.title')}>
      <SectionHeader title={t('masters.title')} />
      <MasterTiles />
      <SectionHeader title={t('manage.tools')} />
      <ListCard>
        {entries.map(({ title, subtitle, icon, tint, href }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconBadge icon={icon} tint={tint} />}
            hasChevron
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
