import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Bed from 'lucide-react-native/icons/bed';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Compass from 'lucide-react-native/icons/compass';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Droplet from 'lucide-react-native/icons/droplet';
import Package from 'lucide-react-native/icons/package';
import Shirt from 'lucide-react-native/icons/shirt';
import SoapDispenserDroplet from 'lucide-react-native/icons/soap-dispenser-droplet';
import Tent from 'lucide-react-native/icons/tent';
import Utensils from 'lucide-react-native/icons/utensils';
import type { GearCategory } from '../../../database/schema/gearItems';
import type { AccentName } from '../../../theme/tokens';

interface CategoryAppearance {
  label: string;
  icon: LucideIcon;
  accent: AccentName;
}

export const CATEGORY_APPEARANCES: Record<GearCategory, CategoryAppearance> = {
  shelter: { label: 'Shelter', icon: Tent, accent: 'orange' },
  sleep: { label: 'Sleep', icon: Bed, accent: 'violet' },
  cook: { label: 'Cook', icon: CookingPot, accent: 'amber' },
  water: { label: 'Water', icon: Droplet, accent: 'sky' },
  clothing: { label: 'Clothing', icon: Shirt, accent: 'pink' },
  navigation: { label: 'Navigation', icon: Compass, accent: 'teal' },
  'first-aid': { label: 'First aid', icon: BriefcaseMedical, accent: 'red' },
  pack: { label: 'Pack', icon: Backpack, accent: 'green' },
  food: { label: 'Food', icon: Utensils, accent: 'lime' },
  electronics: { label: 'Electronics', icon: BatteryCharging, accent: 'indigo' },
  hygiene: { label: 'Hygiene', icon: SoapDispenserDroplet, accent: 'purple' },
  other: { label: 'Other', icon: Package, accent: 'slate' },
};
