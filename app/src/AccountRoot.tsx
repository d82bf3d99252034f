import { appName, hasErrorCode } from '@pov/contract';
import { memo, useState } from 'react';
import { useApiQuery } from './api/queries';
import { SignUpFlow } from './features/accounts/SignUpFlow';
import { useLiveTallies } from './features/asks/askCache';
import { usePersistedChatState } from './features/chat/chatState';
import { useMessageSender } from './features/chat/useMessageSender';
import { useEvictFormerCircles } from './features/circles/useEvictFormerCircles';
import { SuspendedScreen } from './features/privacy/SuspendedScreen';
import { MainTabs } from './MainTabs';
import { useOpenPendingLink } from './navigation/PendingLink';
import { Screen, ScrollBody } from './navigation/Screen';
import { ScreenStack } from './navigation/ScreenStack';
import { screens } from './screens';
import { SheetHost } from './ui/Sheet';
import { QueryPlaceholder } from './ui/states';

const MemberApp = memo(function MemberApp() {
  useLiveTallies();
  usePersistedChatState();
  useMessageSender();
  useEvictFormerCircles();
  useOpenPendingLink();
  return (
    <ScreenStack screens={screens}>
      <MainTabs />
    </ScreenStack>
  );
});

function AccountScreens() {
  const userQuery = useApiQuery('getMe', undefined);
  // A refetch clears the error for a moment, which must not reset a half-filled form.
  const [needsSignUp, setNeedsSignUp] = useState(false);
  if (!needsSignUp && hasErrorCode(userQuery.error, 'not_signed_up')) setNeedsSignUp(true);

  if (userQuery.data)
    return userQuery.data.status === 'active' ? <MemberApp /> : <SuspendedScreen />;
  if (needsSignUp) return <SignUpFlow />;
  return (
    <Screen kind="root" title={appName}>
      <ScrollBody>
        <QueryPlaceholder query={userQuery} />
      </ScrollBody>
    </Screen>
  );
}

export function AccountRoot() {
  return (
    <SheetHost>
      <AccountScreens />
    </SheetHost>
  );
}
