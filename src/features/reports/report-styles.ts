import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Handshake from 'lucide-react-native/icons/handshake';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Receipt from 'lucide-react-native/icons/receipt';
import Scale from 'lucide-react-native/icons/scale';
import Signature from 'lucide-react-native/icons/signature';
import Tractor from 'lucide-react-native/icons/tractor';

import type { ReportKind } from '@/core/reports/report-request';
import type { IconComponent } from '@/ui/icon';
import type { TintName } from '@/ui/theme/colors';

export const REPORT_STYLES: Record<ReportKind, { icon: IconComponent; tint: TintName }> = {
  monthlySummary: { icon: FileText, tint: 'blue' },
  incomeExpense: { icon: ArrowUpDown, tint: 'amber' },
  profit: { icon: LandPlot, tint: 'green' },
  sales: { icon: Scale, tint: 'clay' },
  inputRegister: { icon: Leaf, tint: 'teal' },
  accountStatement: { icon: Landmark, tint: 'blue' },
  partyStatement: { icon: Handshake, tint: 'rose' },
  assetRegister: { icon: Tractor, tint: 'teal' },
  labourCost: { icon: HandCoins, tint: 'violet' },
  attendanceSummary: { icon: CalendarCheck, tint: 'green' },
  musterRoll: { icon: CalendarDays, tint: 'amber' },
  payrollRegister: { icon: BookOpen, tint: 'blue' },
  wageSheet: { icon: Signature, tint: 'clay' },
  wageSlips: { icon: Receipt, tint: 'slate' },
};
