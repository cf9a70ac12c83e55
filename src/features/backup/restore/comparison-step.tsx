import FileCheck from 'lucide-react-native/icons/file-check';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { IconBadge } from '@/ui/icon-badge';
import { ListRow } from '@/ui/list-row';
import { useFormatter } from '@/ui/locale';
import type { ScreenProps } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

import { ComparisonTable } from './comparison-table';
import type { Comparison } from './restore-commands';
import type { RestoreFlow } from './use-restore-flow';

const CONFIRMATION_WORD = 'RESTORE';

function OverwriteWarning({ document, phone }: Comparison): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatter();
  if (!phone) return null;
  if (phone.organisationId !== document.organisationId) {
    return <Banner message={t('restore.otherBooks', { name: phone.organisationName })} />;
  }
  if (phone.changedAt === null || phone.changedAt <= document.exportedAt) return null;
  return <Banner message={t('restore.newerChanges', { time: formatTimestamp(phone.changedAt) })} />;
}

type ComparisonStepProps = {
  flow: RestoreFlow;
  comparison: Comparison;
  Frame: ComponentType<ScreenProps>;
  frameProps: ScreenProps;
};

export function ComparisonStep({ flow, comparison, Frame, frameProps }: ComparisonStepProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatTimestamp } = useFormatter();
  const [typedText, setTypedText] = useState('');
  const [isWordWrong, setIsWordWrong] = useState(false);
  const { kind } = flow;
  const { document, phone } = comparison;
  const needsConfirmationWord = kind !== 'configuration';
  const word = CONFIRMATION_WORD;

  function submitRestore(): void {
    if (!needsConfirmationWord || typedText.trim().toUpperCase() === word) return flow.startRestore(document);
    haptics.notifyError();
    setIsWordWrong(true);
  }

  const footer = (
    <>
      {needsConfirmationWord && (
        <TextField
          label={t('restore.wordLabel', { word })}
          value={typedText}
          returnKeyType="done"
          error={isWordWrong ? t('restore.wordError', { word }) : undefined}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={(text) => {
            setTypedText(text);
            setIsWordWrong(false);
          }}
        />
      )}
      <Button label={t(`restore.${kind}.submit`)} onPress={submitRestore} />
    </>
  );
  const changeProps = kind !== 'undo' && { actionLabel: t('common.change'), onPress: flow.chooseSource };
  return (
    <Frame {...frameProps} footer={footer}>
      <ListCard>
        <ListRow
          title={document.organisationName}
          subtitle={formatTimestamp(document.exportedAt)}
          leading={<IconBadge icon={FileCheck} tint="green" />}
          {...changeProps}
        />
      </ListCard>
      <OverwriteWarning {...comparison} />
      <ComparisonTable kind={kind} {...comparison} />
      {phone && <Text variant="secondary">{t('restore.consequence')}</Text>}
      {kind === 'configuration' && <Text variant="secondary">{t('restore.configuration.consequence')}</Text>}
    </Frame>
  );
}
