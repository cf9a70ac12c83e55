import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useControlStyles } from './field-frame';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_STYLE = { flex: 1, alignSelf: 'stretch', justifyContent: 'center' } as const;

type StepperProps = {
  label: string;
  /** The accessible name of the label's button, where `label` is abbreviated. */
  accessibilityLabel?: string;
  previousLabel: string;
  nextLabel: string;
  /** An omitted callback disables its button. */
  onPrevious?: () => void;
  onNext?: () => void;
  onPressLabel?: () => void;
};

export function Stepper(props: StepperProps): ReactNode {
  const { label, previousLabel, nextLabel, onPrevious, onNext, onPressLabel } = props;
  const styles = useControlStyles();
  const text = (
    <Text variant="label" weight={700} align="center" aria-live="polite">
      {label}
    </Text>
  );
  return (
    <View style={styles.control}>
      <IconButton
        icon={ChevronLeft}
        size={22}
        label={previousLabel}
        isDisabled={!onPrevious}
        onPress={() => onPrevious?.()}
      />
      {onPressLabel ? (
        <Touchable
          aria-label={props.accessibilityLabel ?? label}
          onPress={() => onPressLabel()}
          style={LABEL_STYLE}
        >
          {text}
        </Touchable>
      ) : (
        <View style={LABEL_STYLE}>{text}</View>
      )}
      <IconButton
        icon={ChevronRight}
        size={22}
        label={nextLabel}
        isDisabled={!onNext}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
