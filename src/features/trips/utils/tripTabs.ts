import Backpack from 'lucide-react-native/icons/backpack';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import type { TabItem } from '../../../components/common/TabBar';
import type { TripTabParamList } from '../../../navigation/types';

export const TRIP_TABS: readonly TabItem<keyof TripTabParamList>[] = [
  { name: 'Gear', label: 'Gear', icon: Backpack },
  { name: 'Todos', label: 'To-Dos', icon: ListChecks },
  { name: 'Map', label: 'Map', icon: MapIcon },
  { name: 'Journal', label: 'Journal', icon: NotebookPen },
  { name: 'Group', label: 'Group', icon: Users },
];
