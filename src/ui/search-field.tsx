import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useControlStyles } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';
import { Spinner } from './spinner';
import { SPACING } from './theme/metrics';

export type SearchFieldProps = {
  /** Also shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces the icon with a spinner. */
  isSearching?: boolean;
};

export function SearchField({ label, value, onChangeText, isSearching }: SearchFieldProps): ReactNode {
  const styles = useControlStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.control, { gap: 10, paddingLeft: SPACING.card }]}>
      {isSearching ? <Spinner /> : <Icon icon={Search} color="textSecondary" />}
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={{ alignSelf: 'stretch' }}
      />
      {value !== '' && (
        <IconButton icon={X} size={20} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
