import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StoredFile } from '../domain/localFile';
import type { Attachment } from '../domain/models';

export type TabRoutes = {
  StoreCases: undefined;
  MyCases: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CustomerProfile: { customerId: string };
  /** With `caseFormKey`, the saved customer is returned to that Case Form route. */
  CustomerForm:
    { customerId: string } | { mobile: string; caseFormKey?: string; draftKey?: string };
  /** `caseId` selects editing. `customerId` selects the customer, and `draftKey` a stored draft. */
  CaseForm: { caseId?: string; customerId?: string; draftKey?: string };
  /** The Scanner returns by setting `scannerResult`. */
  CaseDetail: { caseId: string; scannerResult?: { code: string } | 'manualEntry' };
  Scanner: { caseId: string };
  /** Adds the accepted photo to the case's note draft. */
  PhotoCapture: { caseId: string; caseNumber: string };
  ImageViewer: { attachment: Attachment } | { file: StoredFile };
  Team: undefined;
  TeamMember: { staffId: string; displayName: string };
  ChangePassword: undefined;
  UploadQueue: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
