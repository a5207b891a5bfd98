import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePalette } from '@/lib/theme';

import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface Props {
  /** Without one, it shows that something is being waited for. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  body: string;
  /** The first is the main one. */
  actions?: Action[];
}

/** Stands in for content that is empty, offline, not allowed or broken, and points the way on. */
export function Signpost({ icon, tone = 'accent', title, body, actions = [] }: Props) {
  const colors = usePalette();
  const { ink, wash } = TONES[tone];
  return (
    <Column gap="sm" align="center" aria-live="polite" style={styles.signpost}>
      <View style={[styles.disc, { backgroundColor: colors[wash] }]}>
        {icon ? (
          <Icon name={icon} size={34} color={ink} />
        ) : (
          <ActivityIndicator color={colors[ink]} aria-label={title} />
        )}
      </View>
      <Text variant="section" role="heading" aria-level={2} center>
        {title}
      </Text>
      <Text variant="support" color="inkSoft" center>
        {body}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} kind={index === 0 ? 'main' : 'plain'} {...action} />
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  signpost: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    paddingVertical: SPACE.xl,
  },
  disc: {
    width: 76,
    height: 76,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { alignSelf: 'stretch', marginTop: SPACE.md },
});
