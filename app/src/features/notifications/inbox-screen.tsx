import { getNotificationKind, HANDICAP_REMINDER_KIND, type InboxItem } from '@golf/core';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '../../ui/format-date';
import { Icon, type Glyph } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { goBack } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SlantedFill, Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PermissionPrompt } from './permission-prompt';
import { useInbox } from './use-inbox';

const ICONS_BY_KIND: Record<string, Glyph> = {
  friendRequest: UserPlus,
  friendAccepted: UserCheck,
  guestClaimed: UserCheck,
  joinRequest: Trophy,
  eventJoined: Trophy,
  matchFinal: Flag,
  [HANDICAP_REMINDER_KIND]: Gauge,
};

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  dateRow: { justifyContent: 'space-between' },
  icon: { width: 42, height: 40, alignItems: 'center', justifyContent: 'center' },
}));

function InboxRow({ item }: { item: InboxItem }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.navigate(item.path)} style={styles.row}>
      <View style={styles.icon}>
        <SlantedFill color={item.isRead ? 'surfaceMuted' : 'selected'} />
        <Icon glyph={ICONS_BY_KIND[getNotificationKind(item)] ?? Bell} color={item.isRead ? 'text' : 'onSelected'} />
      </View>
      <Column gap="xxs" isFlexible>
        <Text variant="bodyStrong">{item.title}</Text>
        <Text variant="caption">{item.body}</Text>
        <Row style={styles.dateRow}>
          <Text variant="label" color="textMuted">
            {formatDate(item.createdAt)}
          </Text>
          {!item.isRead && <Tag label="New" tone="sideA" />}
        </Row>
      </Column>
    </Touchable>
  );
}

export function InboxScreen(): ReactNode {
  return (
    <Screen title="Inbox" layout="fixed" onBack={goBack}>
      <PagedList
        query={useInbox()}
        getKey={(item) => item.id}
        renderItem={(item) => <InboxRow item={item} />}
        header={<PermissionPrompt />}
        emptyState={
          <EmptyState
            title="Nothing new"
            message="Play a match or add a friend. Results, requests and handicap reminders arrive here."
          />
        }
      />
    </Screen>
  );
}
