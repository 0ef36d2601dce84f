import type { ComponentProps, ReactElement } from 'react';
import { excerptOf } from '@/services/build-log/excerpt';
import { wordsIn } from '@/services/text';
import { Text as NativeText } from 'react-native';
import { Text } from '../Text';
import { FONT, themedStyles } from '../theme';

/** In a search it shows, and marks, the words that match, however deep in the text they are. */
export function MarkedText({
  text,
  query,
  numberOfLines,
  ...props
}: { text: string; query: string } & ComponentProps<typeof Text>): ReactElement {
  const styles = useStyles();
  const words = wordsIn(query);
  if (words.length === 0)
    return (
      <Text {...props} numberOfLines={numberOfLines}>
        {text}
      </Text>
    );
  return (
    <Text {...props}>
      {excerptOf(text, words).map((stretch, at) =>
        stretch.isMatch ? (
          <NativeText key={at} style={styles.match} testID="match">
            {stretch.text}
          </NativeText>
        ) : (
          stretch.text
        ),
      )}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  match: { fontFamily: FONT.bold, color: colors.onAccent, backgroundColor: colors.accent },
}));
