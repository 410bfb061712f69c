import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import type { GroupMember } from '../../../database/schema/groupMembers';
import { spacing } from '../../../theme/tokens';
import { PersonSummary } from './PersonSummary';

interface SavedMemberRowProps {
  member: GroupMember;
  onRemove(member: GroupMember): void;
}

export function SavedMemberRow({ member, onRemove }: SavedMemberRowProps): ReactNode {
  return (
    <PersonSummary
      name={member.name}
      detail={member.phoneNumber}
      trailing={
        <IconButton
          icon={X}
          label={`Remove ${member.name}`}
          color="muted"
          iconSize={20}
          onPress={() => onRemove(member)}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
