import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS, RADIUS, SPACE, themedStyles } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Line } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const SLIDE_IN_ANIMATION = {
  animationName: { from: { transform: [{ translateY: SPACE.xxl }] } },
  animationDuration: MOTION_MS.quick,
  animationTimingFunction: 'ease-out' as const,
};

export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that is presented during the dismissal animation of another.
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.shade, { paddingTop: insets.top + SPACE.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View style={[styles.sheet, SLIDE_IN_ANIMATION]}>
          <Line style={styles.header}>
            <Text variant="sheetTitle" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Line>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  shade: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.shade },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  header: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingTop: SPACE.xs, paddingHorizontal: SPACE.lg },
}));
