import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';

// A browser's canvas cannot draw tabular figures, so laying them out would leave gaps in the captured image.
const styles = StyleSheet.create({ text: { fontVariant: ['proportional-nums'] } });

/** The card is an image of fixed size, so its text ignores the device's text size and stays on one line by default. */
export function CardText({ style, ...props }: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="label"
      color="onBand"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, style]}
      {...props}
    />
  );
}
