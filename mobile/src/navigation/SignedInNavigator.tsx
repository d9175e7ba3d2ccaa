import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { PhotoCaptureScreen } from '../screens/camera/PhotoCaptureScreen';
import { ScannerScreen } from '../screens/camera/ScannerScreen';
import { CaseDetailScreen } from '../screens/caseDetail/CaseDetailScreen';
import { CaseFormScreen } from '../screens/caseForm/CaseFormScreen';
import { MyCasesScreen } from '../screens/caseList/MyCasesScreen';
import { StoreCasesScreen } from '../screens/caseList/StoreCasesScreen';
import { CustomerFormScreen } from '../screens/customerForm/CustomerFormScreen';
import { CustomerProfileScreen } from '../screens/customerProfile/CustomerProfileScreen';
import { ImageViewerScreen } from '../screens/imageViewer/ImageViewerScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamMemberScreen } from '../screens/team/TeamMemberScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { UploadQueueScreen } from '../screens/uploadQueue/UploadQueueScreen';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="StoreCases" component={StoreCasesScreen} />
      <Tab.Screen name="MyCases" component={MyCasesScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="CustomerProfile" component={CustomerProfileScreen} />
      <Stack.Screen name="CustomerForm" component={CustomerFormScreen} />
      <Stack.Screen name="CaseForm" component={CaseFormScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="TeamMember" component={TeamMemberScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="UploadQueue" component={UploadQueueScreen} />
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
