import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../ui/text';

/** The card is an image of fixed size, so its text ignores the device's text size and stays on one line by default. */
export function CardText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="label" color="onBand" allowFontScaling={false} numberOfLines={1} {...props} />;
}
