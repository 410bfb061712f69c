import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'label' | 'description' | 'onPress' | 'isDestructive' | 'isDisabled'
> {
  icon: LucideIcon;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose(): void;
}

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map(action => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
