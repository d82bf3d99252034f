import type { Profile, ReportTargetType } from '@pov/contract';

export interface SafetyTarget {
  targetType: ReportTargetType;
  targetId: string;
  author: Profile;
}
