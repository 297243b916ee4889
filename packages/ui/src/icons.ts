// One import for each icon: the package's index would add megabytes to the bundle.
import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import CarrotIcon from "lucide-react-native/icons/carrot";
import CheckIcon from "lucide-react-native/icons/check";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import ClockIcon from "lucide-react-native/icons/clock";
import CookingPotIcon from "lucide-react-native/icons/cooking-pot";
import GaugeIcon from "lucide-react-native/icons/gauge";
import HeartIcon from "lucide-react-native/icons/heart";
import HistoryIcon from "lucide-react-native/icons/history";
import InfoIcon from "lucide-react-native/icons/info";
import LanguagesIcon from "lucide-react-native/icons/languages";
import LeafIcon from "lucide-react-native/icons/leaf";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import MinusIcon from "lucide-react-native/icons/minus";
import PlusIcon from "lucide-react-native/icons/plus";
import RefreshCwIcon from "lucide-react-native/icons/refresh-cw";
import SearchIcon from "lucide-react-native/icons/search";
import SettingsIcon from "lucide-react-native/icons/settings";
import ShareIcon from "lucide-react-native/icons/share";
import ShoppingBasketIcon from "lucide-react-native/icons/shopping-basket";
import SparklesIcon from "lucide-react-native/icons/sparkles";
import TrashIcon from "lucide-react-native/icons/trash";
import UsersIcon from "lucide-react-native/icons/users";
import WifiOffIcon from "lucide-react-native/icons/wifi-off";
import XIcon from "lucide-react-native/icons/x";

export const ICONS = {
  "arrow-left": ArrowLeftIcon,
  "book-open": BookOpenIcon,
  carrot: CarrotIcon,
  check: CheckIcon,
  "chevron-right": ChevronRightIcon,
  "circle-alert": CircleAlertIcon,
  "circle-check": CircleCheckIcon,
  clock: ClockIcon,
  "cooking-pot": CookingPotIcon,
  gauge: GaugeIcon,
  heart: HeartIcon,
  history: HistoryIcon,
  info: InfoIcon,
  languages: LanguagesIcon,
  leaf: LeafIcon,
  "map-pin": MapPinIcon,
  minus: MinusIcon,
  plus: PlusIcon,
  "refresh-cw": RefreshCwIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  share: ShareIcon,
  "shopping-basket": ShoppingBasketIcon,
  sparkles: SparklesIcon,
  trash: TrashIcon,
  users: UsersIcon,
  "wifi-off": WifiOffIcon,
  x: XIcon,
};

export type IconName = keyof typeof ICONS;
