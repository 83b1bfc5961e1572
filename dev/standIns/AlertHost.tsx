import { useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Touchable } from '../../src/components/Touchable';
import {
  FLOATING_SHADOW,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  type ColorName,
} from '../../src/constants/theme.constants';
import { ThemeProvider, useTheme } from '../../src/contexts/ThemeContext';
import type { FakeAlerts, OpenAlert } from './alerts';
import { createKeyboardProps } from './keyboardProps';
import { useObservable } from './observable';

/** Shows the open alert above `children`, which it makes unreachable as a system alert does. */
export function AlertHost({
  alerts,
  children,
}: PropsWithChildren<{ alerts: FakeAlerts }>) {
  const [alert] = useObservable(alerts.queue);
  const isCovered = alert !== undefined;
  const domProps = { inert: isCovered };
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={isCovered} {...domProps}>
        {children}
      </View>
      {alert && (
        <ThemeProvider>
          <AlertDialog alert={alert} />
        </ThemeProvider>
      )}
    </View>
  );
}

function AlertDialog({ alert }: { alert: OpenAlert }) {
  const { title, message, actions = [], dismissLabel } = alert.request;
  const { colors } = useTheme();
  const dialogRef = useRef<View>(null);

  useEffect(() => dialogRef.current?.focus(), [alert]);

  function renderButton(id: string | null, label: string, color: ColorName) {
    return (
      <Touchable
        key={label}
        onPress={() => alert.close(id)}
        style={[styles.button, { borderColor: colors.border }]}
      >
        <AppText variant="title" color={color} isCentered>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        ref={dialogRef}
        accessible
        role="alertdialog"
        aria-label={title}
        tabIndex={-1}
        style={[styles.dialog, { backgroundColor: colors.elevated }]}
        {...createKeyboardProps({ Escape: () => alert.close(null) })}
      >
        <View style={styles.text}>
          <AppText variant="title" isCentered>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="textMuted" isCentered>
              {message}
            </AppText>
          ) : null}
        </View>
        {actions
          .toReversed()
          .map(({ id, label, isDestructive }) =>
            renderButton(id, label, isDestructive ? 'error' : 'accent'),
          )}
        {renderButton(null, dismissLabel, 'text')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  dialog: {
    width: 284,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  text: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.xl },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
