import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { GroupMember } from '../../../database/schema/groupMembers';
import { createStyles } from '../../../theme/createStyles';
import { fonts, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../../../theme/tokens';
import { getShortName } from '../utils/addressBook';
import { MAX_MEMBER_COUNT } from '../utils/groupMembers';
import { Avatar, LARGE_AVATAR_SIZE } from './Avatar';

interface GroupCardProps {
  members: readonly GroupMember[];
  /** Shows only the title and the counter. */
  isCollapsed: boolean;
  onRemoveMember(member: GroupMember): void;
}

function getHint(memberCount: number): string {
  if (memberCount === 0) {
    return 'Pick who should hear from you.';
  }
  return memberCount < MAX_MEMBER_COUNT ? 'Reach everyone with one text.' : 'The group is full.';
}

/** As tall as a member, so that the contacts do not move when the first one is picked. */
function EmptySlot(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.member}>
      <View style={styles.emptyAvatar}>
        <Icon icon={User} color="muted" />
      </View>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        No one yet
      </Text>
    </View>
  );
}

/** Stays above the contacts as they scroll, so its text has the bounded scale of a bar. */
export function GroupCard({ members, isCollapsed, onRemoveMember }: GroupCardProps): ReactNode {
  const styles = useStyles();
  const isFull = members.length >= MAX_MEMBER_COUNT;

  return (
    <Card variant="filled" style={styles.card}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Trail group
        </Text>
        <View style={[styles.counter, isFull && styles.fullCounter]}>
          <Text
            aria-label={`${members.length} of ${MAX_MEMBER_COUNT} people selected`}
            aria-live="polite"
            variant="detail"
            color={isFull ? 'warning' : 'primary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.counterText}
          >
            {members.length}/{MAX_MEMBER_COUNT}
          </Text>
        </View>
      </View>
      {!isCollapsed && (
        <Text
          variant="detail"
          color="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.hint}
        >
          {getHint(members.length)}
        </Text>
      )}
      {!isCollapsed && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.members}
        >
          {members.map(member => (
            <Touchable
              key={member.phoneNumber}
              aria-label={`Remove ${member.name}`}
              onPress={() => onRemoveMember(member)}
              style={styles.member}
            >
              <Avatar name={member.name} size="large" />
              <View style={styles.removeBadge}>
                <Icon icon={X} color="label" size={12} strokeWidth={2.5} />
              </View>
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {getShortName(member.name)}
              </Text>
            </Touchable>
          ))}
          {members.length === 0 && <EmptySlot />}
        </ScrollView>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
  },
  counter: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.xs,
    backgroundColor: colors.primaryTintStrong,
  },
  fullCounter: { backgroundColor: colors.warningTint },
  counterText: { fontFamily: fonts.bold },
  hint: { paddingHorizontal: spacing.lg },
  members: { paddingHorizontal: spacing.sm, paddingTop: spacing.md },
  member: { width: 68, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs },
  emptyAvatar: {
    width: LARGE_AVATAR_SIZE,
    height: LARGE_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  removeBadge: {
    position: 'absolute',
    top: -spacing.xxs,
    right: spacing.xxs,
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
