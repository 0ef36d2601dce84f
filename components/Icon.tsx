import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Boxes from 'lucide-react-native/icons/boxes';
import Camera from 'lucide-react-native/icons/camera';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Copy from 'lucide-react-native/icons/copy';
import Crosshair from 'lucide-react-native/icons/crosshair';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Minus from 'lucide-react-native/icons/minus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Rocket from 'lucide-react-native/icons/rocket';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useColors, type ColorName } from './theme';

const ICONS = {
  rocket: Rocket,
  motor: Flame,
  inventory: Package,
  checklist: ListChecks,
  settings: Settings,
  back: ChevronLeft,
  forward: ChevronRight,
  up: ChevronUp,
  down: ChevronDown,
  add: Plus,
  insert: BetweenHorizontalStart,
  minus: Minus,
  delete: Trash2,
  edit: Pencil,
  camera: Camera,
  photos: Images,
  search: Search,
  close: X,
  check: Check,
  scale: Scale,
  design: Ruler,
  components: Boxes,
  stability: Crosshair,
  chart: ChartSpline,
  note: NotebookPen,
  card: FileText,
  warning: TriangleAlert,
  info: Info,
  grip: GripVertical,
  star: Star,
  missing: ImageOff,
  takeOut: ImageMinus,
  grid: LayoutGrid,
  list: List,
  ticked: SquareCheck,
  unticked: Square,
  share: Share,
  copy: Copy,
  order: ArrowUpDown,
};

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

export function Icon({ name, color = 'ink', size = 20, filled }: Props): ReactElement {
  const Glyph = ICONS[name];
  const paint = useColors()[color];
  return (
    <Glyph
      aria-hidden
      color={paint}
      fill={filled ? paint : 'none'}
      size={size}
      strokeWidth={1.8}
      style={{ flexShrink: 0 }}
    />
  );
}
