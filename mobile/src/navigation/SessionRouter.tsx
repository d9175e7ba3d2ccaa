import { useStore } from 'zustand';

import { SignedInApp } from './SignedInApp';
import { useApp } from '../hooks/useApp';
import { UnreadableSessionScreen } from '../screens/failure/UnreadableSessionScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';

export function SessionRouter() {
  const state = useStore(useApp().sessionStore);
  switch (state.status) {
    case 'restoring':
      return null;
    case 'unreadable':
      return <UnreadableSessionScreen />;
    case 'signedOut':
      return <SignInScreen rejectionCode={state.rejectionCode} />;
    case 'signedIn':
      return <SignedInApp session={state.session} />;
  }
}
