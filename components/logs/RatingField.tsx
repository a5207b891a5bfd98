import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import StarRating from 'react-native-star-rating-widget';

import { Column, IconButton, Line, Text } from '@/components/ui';
import { LIMITS } from '@/contract/limits';
import type { LogForm } from '@/lib/logs/logForm';
import { HEIGHT, SPACE, usePalette } from '@/lib/theme';

const { max } = LIMITS.rating;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

export function RatingField({ control }: { control: Control<LogForm> }) {
  const colors = usePalette();
  const { value, onChange } = useController({ control, name: 'rating' }).field;
  // The widget reports values outside 0..max when a drag continues past the stars.
  const setRating = (rating: number) => onChange(Math.min(max, Math.max(0, rating)));
  return (
    <Column gap="xs">
      <Text variant="label">{value > 0 ? `Rating: ${value} of ${max}` : 'Rating (optional)'}</Text>
      <Line>
        {/* The widget's own slider announces a rating that it has not yet applied. */}
        <View
          accessible
          role="slider"
          aria-label="Rating"
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          accessibilityActions={STEPS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            setRating(actionName === 'increment' ? value + 1 : value - 1)
          }
        >
          <View aria-hidden>
            <StarRating
              rating={value}
              onChange={setRating}
              step="full"
              maxStars={max}
              starSize={HEIGHT.target - 2 * SPACE.xs}
              starStyle={{ marginVertical: SPACE.xs, marginHorizontal: SPACE.xs }}
              color={colors.accentInk}
              emptyColor={colors.edge}
            />
          </View>
        </View>
        {value > 0 && (
          <IconButton label="Remove rating" icon="close" kind="bare" onPress={() => setRating(0)} />
        )}
      </Line>
    </Column>
  );
}
