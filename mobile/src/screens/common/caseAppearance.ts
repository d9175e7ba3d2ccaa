import type { IconName } from '../../components/Icon';
import type { CaseStatus, CaseType } from '../../domain/models';
import type { Tone } from '../../theme';

export const caseTypeIcons: Record<CaseType, IconName> = {
  complaint: 'feedback',
  request: 'assignment',
  enquiry: 'help',
};

export const statusAppearances: Record<CaseStatus, { icon: IconName; tone: Tone }> = {
  new: { icon: 'radio-button-checked', tone: 'info' },
  in_progress: { icon: 'timelapse', tone: 'progress' },
  on_hold: { icon: 'pause-circle', tone: 'warning' },
  resolved: { icon: 'check-circle', tone: 'secondary' },
  closed: { icon: 'lock', tone: 'neutral' },
};
