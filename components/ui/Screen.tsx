import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEIGHT, SPACE, themedStyles } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Column, Line } from './layout';
import { goBack } from './leaving';
import { Text } from './Text';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a heavy title, no way back, and the tab bar under it. */
  isTab?: boolean;
  actions?: ReactNode;
  /** Stays in reach of the thumb, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls or pans by itself. */
  scrolls?: boolean;
  children?: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, subtitle, isTab, actions, footer, scrolls = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setScrolled] = useState(false);
  const homeBar = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Line style={[styles.header, isScrolled && scrolls && styles.ruled]}>
        {!isTab && <IconButton label="Back" icon="chevron-back" onPress={goBack} />}
        <Column fill style={!isTab && styles.besideBack}>
          <Text variant={isTab ? 'title' : 'section'} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="meta" color="inkSoft" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Line>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > SPACE.xs)}
          scrollEventThrottle={100}
          contentContainerStyle={[styles.content, !footer && { paddingBottom: SPACE.xl + homeBar }]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {footer ? (
        <ScrollView
          style={styles.footer}
          contentContainerStyle={[styles.footerContent, { paddingBottom: SPACE.md + homeBar }]}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          scrollsToTop={false}
        >
          {footer}
        </ScrollView>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: HEIGHT.target + SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.page,
  },
  ruled: { borderBottomColor: colors.line },
  besideBack: { marginLeft: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
  // A long notice at a large font scale scrolls instead of pushing the main action off the screen.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '75%',
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
}));
