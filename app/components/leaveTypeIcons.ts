import type { Accent } from '../context/themeTokens';
import type { LeaveType } from '../domain/leave/leaveRecord';
import type { IconName } from './Icon';

export const LEAVE_TYPE_ICONS: Record<LeaveType, { icon: IconName; accent: Accent }> = {
  annual: { icon: 'airplane-outline', accent: 'blue' },
  unpaid: { icon: 'pause-circle-outline', accent: 'amber' },
  sick: { icon: 'medkit-outline', accent: 'red' },
  excuse: { icon: 'heart-outline', accent: 'green' },
  hourly: { icon: 'time-outline', accent: 'violet' },
};
