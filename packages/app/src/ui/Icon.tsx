import back from 'lucide-react-native/icons/arrow-left';
import switchJob from 'lucide-react-native/icons/arrow-left-right';
import bell from 'lucide-react-native/icons/bell';
import customers from 'lucide-react-native/icons/briefcase-business';
import calendar from 'lucide-react-native/icons/calendar-days';
import absence from 'lucide-react-native/icons/calendar-off';
import check from 'lucide-react-native/icons/check';
import down from 'lucide-react-native/icons/chevron-down';
import previous from 'lucide-react-native/icons/chevron-left';
import next from 'lucide-react-native/icons/chevron-right';
import success from 'lucide-react-native/icons/circle-check';
import approvals from 'lucide-react-native/icons/clipboard-check';
import clock from 'lucide-react-native/icons/clock-4';
import offline from 'lucide-react-native/icons/cloud-off';
import pending from 'lucide-react-native/icons/cloud-upload';
import pause from 'lucide-react-native/icons/coffee';
import copy from 'lucide-react-native/icons/copy';
import download from 'lucide-react-native/icons/download';
import show from 'lucide-react-native/icons/eye';
import hide from 'lucide-react-native/icons/eye-off';
import report from 'lucide-react-native/icons/file-text';
import info from 'lucide-react-native/icons/info';
import lock from 'lucide-react-native/icons/lock';
import signOut from 'lucide-react-native/icons/log-out';
import position from 'lucide-react-native/icons/map-pin';
import more from 'lucide-react-native/icons/menu';
import play from 'lucide-react-native/icons/play';
import add from 'lucide-react-native/icons/plus';
import print from 'lucide-react-native/icons/printer';
import sync from 'lucide-react-native/icons/refresh-cw';
import send from 'lucide-react-native/icons/send';
import settings from 'lucide-react-native/icons/settings';
import stop from 'lucide-react-native/icons/square';
import remove from 'lucide-react-native/icons/trash';
import warning from 'lucide-react-native/icons/triangle-alert';
import team from 'lucide-react-native/icons/users';
import close from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Colour, useColours } from './theme.ts';

// One import each, since Metro would otherwise bundle the whole set.
const icons = {
  absence,
  add,
  approvals,
  back,
  bell,
  calendar,
  check,
  clock,
  close,
  copy,
  customers,
  down,
  download,
  hide,
  info,
  lock,
  more,
  next,
  offline,
  pause,
  pending,
  play,
  position,
  previous,
  print,
  remove,
  report,
  send,
  settings,
  show,
  signOut,
  stop,
  success,
  switchJob,
  sync,
  team,
  warning,
};

export type IconName = keyof typeof icons;

export function Icon({
  name,
  colour = 'muted',
  size = 20,
}: {
  name: IconName;
  colour?: Colour;
  size?: number;
}): ReactNode {
  const Drawing = icons[name];
  return (
    <View aria-hidden>
      <Drawing color={useColours()[colour]} size={size} />
    </View>
  );
}
