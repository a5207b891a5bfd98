import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePalette } from '@/lib/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Line } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface NoticeProps {
  tone: Tone;
  title: string;
  body?: string;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

export function Notice({ tone, title, body, icon, action, onDismiss, children }: NoticeProps) {
  const { ink, wash } = TONES[tone];
  return (
    <Column
      gap="sm"
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: usePalette()[wash] }]}
    >
      <Line align="flex-start">
        <Icon name={icon ?? ICONS[tone]} color={ink} />
        <Column fill>
          <Text variant="label" color={ink}>
            {title}
          </Text>
          {body ? (
            <Text variant="support" selectable>
              {body}
            </Text>
          ) : null}
        </Column>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton label="Dismiss" icon="close" kind="bare" onPress={onDismiss} />
          </View>
        )}
      </Line>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADIUS.button },
  dismiss: { margin: -SPACE.md, marginLeft: -SPACE.sm },
});
