import { LIMITS } from '@golf/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import Medal from 'lucide-react-native/icons/medal';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Panel } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SlantedFill } from '../../ui/tag';

const PAID_FEATURES = [
  { icon: Trophy, title: 'Trips and seasons', subtitle: 'Teams, standings and a TV board' },
  { icon: Medal, title: 'The Points Race', subtitle: 'Your best rounds, plus bonuses' },
  { icon: Wallet, title: 'Trip expenses', subtitle: 'Who paid, and how to settle up' },
  { icon: BookOpen, title: 'Stories', subtitle: 'Every comeback, written up' },
  { icon: ScanLine, title: 'Scorecard uploads', subtitle: 'From a photo to a result' },
  { icon: Users, title: 'Big groups', subtitle: `More than ${LIMITS.freePlayersPerRound} players in one round` },
];

const styles = StyleSheet.create({
  badge: { width: 40, height: 34, alignItems: 'center', justifyContent: 'center' },
});

export function PaidFeatures(): ReactNode {
  return (
    <Panel>
      {PAID_FEATURES.map(({ icon, title, subtitle }, index) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          leading={
            <View style={styles.badge}>
              <SlantedFill color={index % 2 === 0 ? 'sideA' : 'sideB'} />
              <Icon glyph={icon} color="onSide" size={20} />
            </View>
          }
        />
      ))}
    </Panel>
  );
}
