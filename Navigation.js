import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { material } from 'react-native-typography';
import Icon from './components/ui/Icon.js';
import { Routes } from './constants/routes.js';
import { Palette, Size } from './constants/theme.js';
import { navigationRef } from './hooks/navigationRef.js';
import { useIsBeingDeleted } from './hooks/useJobs.js';
import { useSession, useUser } from './hooks/useSession.js';
import CompareScreen from './screens/CompareScreen.js';
import DeleteAccountScreen from './screens/DeleteAccountScreen.js';
import DeletionPendingScreen from './screens/DeletionPendingScreen.js';
import DemoSampleScreen from './screens/DemoSampleScreen.js';
import DemoScreen from './screens/DemoScreen.js';
import EditColorScreen from './screens/EditColorScreen.js';
import ExportScreen from './screens/ExportScreen.js';
import HistoryScreen from './screens/HistoryScreen.js';
import InspectionRecordScreen from './screens/InspectionRecordScreen.js';
import InspectionScreen from './screens/InspectionScreen.js';
import LibrariesScreen from './screens/LibrariesScreen.js';
import LibrarySelectionScreen from './screens/LibrarySelectionScreen.js';
import MatchesScreen from './screens/MatchesScreen.js';
import NoticesScreen from './screens/NoticesScreen.js';
import PairingScreen from './screens/PairingScreen.js';
import PaywallScreen from './screens/PaywallScreen.js';
import PickReferenceScreen from './screens/PickReferenceScreen.js';
import ResultScreen from './screens/ResultScreen.js';
import SaveColorScreen from './screens/SaveColorScreen.js';
import SavedScreen from './screens/SavedScreen.js';
import ScanNoteScreen from './screens/ScanNoteScreen.js';
import ScanScreen from './screens/ScanScreen.js';
import SettingsScreen from './screens/SettingsScreen.js';
import SignInScreen from './screens/SignInScreen.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: Palette.action, background: Palette.page }
};
const HEADER = {
  headerStyle: { backgroundColor: Palette.header },
  headerTintColor: Palette.onFill,
  // White on coral has enough contrast only as large, bold text.
  headerTitleStyle: {
    fontFamily: 'System',
    fontSize: material.titleObject.fontSize,
    fontWeight: '700'
  },
  headerBackButtonDisplayMode: 'minimal'
};

function Tabs() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const tab = (name, component, title, icon) => (
    <Tab.Screen
      name={name}
      component={component}
      options={{
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }) => <Icon name={icon} tone={focused ? 'action' : 'muted'} />
      }}
    />
  );
  return (
    <Tab.Navigator
      screenOptions={{
        ...HEADER,
        tabBarInactiveTintColor: Palette.muted,
        tabBarLabelStyle: { fontFamily: 'System' },
        tabBarStyle: { height: Size.tabBar + bottom }
      }}
    >
      {tab(Routes.scan, ScanScreen, t('Scan'), 'colorize')}
      {tab(Routes.history, HistoryScreen, t('History'), 'history')}
      {tab(Routes.saved, SavedScreen, t('Saved'), 'bookmark')}
      {tab(Routes.libraries, LibrariesScreen, t('Libraries'), 'palette')}
      {tab(Routes.settings, SettingsScreen, t('Settings'), 'settings')}
    </Tab.Navigator>
  );
}

const screen = (name, component, title) => (
  <Stack.Screen name={name} component={component} options={{ title }} />
);

export default function Navigation() {
  const { t } = useTranslation();
  const status = useSession((session) => session.status);
  const user = useUser();
  const isLocked = useIsBeingDeleted(user);
  const isInside = status === 'guest' || (user && !isLocked);
  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <Stack.Navigator screenOptions={HEADER}>
        {isLocked && screen(Routes.deletionPending, DeletionPendingScreen, t('Deletion pending'))}
        {!isLocked && !isInside && screen(Routes.welcome, SignInScreen, t('Colour Companion'))}
        {isInside && (
          <>
            <Stack.Screen
              name={Routes.tabs}
              component={Tabs}
              options={{ headerShown: false, title: t('Home') }}
            />
            {screen(Routes.signIn, SignInScreen, t('Sign in'))}
            {screen(Routes.pairing, PairingScreen, t('Pair an instrument'))}
            {screen(Routes.demo, DemoScreen, t('Demo instrument'))}
            {screen(Routes.demoSample, DemoSampleScreen, t('Demo sample'))}
            {screen(Routes.result, ResultScreen, t('Result'))}
            {screen(Routes.scanNote, ScanNoteScreen, t('Note and photo'))}
            {screen(Routes.matches, MatchesScreen, t('Matches'))}
            {screen(Routes.librarySelection, LibrarySelectionScreen, t('Match against'))}
            {screen(Routes.pickReference, PickReferenceScreen, t('Compare with'))}
            {screen(Routes.compare, CompareScreen, t('Compare'))}
            {screen(Routes.saveColor, SaveColorScreen, t('Save as color'))}
            {screen(Routes.editColor, EditColorScreen, t('Edit color'))}
            {screen(Routes.inspection, InspectionScreen, t('Inspection'))}
            {screen(Routes.inspectionRecord, InspectionRecordScreen, t('Inspection'))}
            {screen(Routes.paywall, PaywallScreen, t('Premium library'))}
            {screen(Routes.notices, NoticesScreen, t('Data notices'))}
            {screen(Routes.deleteAccount, DeleteAccountScreen, t('Delete account'))}
          </>
        )}
        {/* Sign-in offers it too. The key closes it when the user changes. */}
        <Stack.Group navigationKey={`${status} ${isLocked}`}>
          {screen(Routes.export, ExportScreen, t('Export'))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
