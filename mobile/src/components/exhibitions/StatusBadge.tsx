import type { StatusLine } from '@park-guide/core';
import { Badge } from '../common';

const looks = {
  open: { tone: 'good', icon: 'check-circle' },
  soon: { tone: 'warning', icon: 'timelapse' },
  closed: { tone: 'danger', icon: 'do-not-disturb-on' },
} as const;

export function StatusBadge({ status }: { status: StatusLine }) {
  return <Badge label={status.text} {...looks[status.tone]} />;
}
