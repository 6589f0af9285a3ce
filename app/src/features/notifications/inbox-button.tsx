import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { SlantedFill } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useUnreadCount } from './use-inbox';

const MAX_SHOWN_COUNT = 9;

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.xxs,
    right: SPACING.xxs,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
});

export function InboxButton(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <View>
      <IconButton
        icon={Bell}
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        color="onBand"
        onPress={() => router.push('/inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <SlantedFill color="sideA" />
          <Text variant="label" color="onSide" allowFontScaling={false} isCentered>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
