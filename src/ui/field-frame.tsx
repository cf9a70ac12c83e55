import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import type { ViewInstance } from './screen-body';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { MIN_TOUCH_SIZE } from './theme/metrics';

export type FieldMessages = { error?: string; hint?: string };

type FieldFrameProps = FieldMessages & {
  /** A label above the control, for controls that have none inside. */
  label?: string;
  ref?: Ref<ViewInstance>;
  children: ReactNode;
};

/** Shows the error, or else the hint, below a control. */
export function FieldFrame({ label, error, hint, ref, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <Text variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

function ErrorText({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.error}>
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text variant="secondary" color="danger" role="alert" style={styles.errorMessage}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  frame: { gap: 6 },
  label: { paddingHorizontal: 2, paddingTop: spacing.xs },
  hint: { paddingHorizontal: 2 },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: 2 },
  errorMessage: { flex: 1 },
}));

/** The outlined box that text fields, field buttons and steppers share. */
export const useControlStyles = createStyles(({ colors, spacing, radius }) => ({
  control: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  labelled: { minHeight: 56, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 7 },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  readOnly: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  body: { flex: 1 },
}));
