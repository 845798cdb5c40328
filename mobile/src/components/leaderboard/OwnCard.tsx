import type { Child } from '@tracker/core/contract/children';
import type { Standing } from '@tracker/core/contract/leaderboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

import { Emblem } from './Emblem';
import { figure, rankWords, scoreText, type Place } from './wording';

interface OwnCardProps {
  child: Child;
  own: Place | undefined;
  standing: Standing | null;
  unrankedTitle: string;
  /** Leads to what lies behind the score. */
  link: { label: string; onPress: () => void };
  children: ReactNode;
}

/** Where the parent's own child stands on a board. */
export function OwnCard({ child, own, standing, unrankedTitle, link, children }: OwnCardProps): ReactNode {
  const nickname = own?.nickname ?? child.nickname;
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <Emblem nickname={nickname} size={48} />
          <View className="flex-1">
            <Text role="heading" aria-level={2} variant="lead">
              {standing
                ? `${rankWords(standing.rank, standing.isShared)} of ${figure(standing.rankedCount)}`
                : unrankedTitle}
            </Text>
            <Text color="secondary">
              {own && standing ? `${nickname} · ${scoreText(own)}` : `Appears as ${nickname}`}
            </Text>
          </View>
        </View>
        {children}
      </View>
      <Tappable onPress={link.onPress} className="flex-row items-center gap-2 border-t border-outline px-4 py-3">
        <Text weight="bold" color="accent" className="flex-1">
          {link.label}
        </Text>
        <Icon name="chevronRight" color="accent" />
      </Tappable>
    </Card>
  );
}
